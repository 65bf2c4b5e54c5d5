import {isEmpty, keyBy, mapValues, omitBy, pick} from 'lodash-es';

const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
  'minimum',
  'maximum',
  'exclusiveMinimum',
  'exclusiveMaximum',
] as const;

type Limits = Partial<Record<(typeof LIMIT_KEYWORDS)[number], number>>;

interface Schema extends Limits {
  $ref?: string;
  anyOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
}

interface Operation {
  operationId: string;
  'x-limits'?: Record<string, number>;
  requestBody?: {content: Record<string, {schema: Schema}>};
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: {schemas: Record<string, Schema>};
}

type Components = OpenApiDocument['components']['schemas'];

function getComponentName(reference: string): string {
  return reference.replace('#/components/schemas/', '');
}

/** Returns the schemas that describe the same value as `schema`. */
function getAlternatives(schema: Schema, components: Components): Schema[] {
  return schema.$ref
    ? [components[getComponentName(schema.$ref)]]
    : (schema.anyOf ?? []);
}

function getLimits(schema: Schema, components: Components): Limits {
  return Object.assign(
    pick(schema, LIMIT_KEYWORDS),
    ...getAlternatives(schema, components).map(alternative =>
      getLimits(alternative, components),
    ),
  );
}

function listOperations(document: OpenApiDocument): Operation[] {
  return Object.values(document.paths).flatMap(operations =>
    Object.values(operations),
  );
}

/** Returns the names of the components that any request body refers to. */
function findRequestComponents(document: OpenApiDocument): string[] {
  // Iterating over a Set also visits the members that are added meanwhile.
  const schemas = new Set(
    listOperations(document)
      .flatMap(operation => Object.values(operation.requestBody?.content ?? {}))
      .map(mediaType => mediaType.schema),
  );
  for (const schema of schemas) {
    [
      ...getAlternatives(schema, document.components.schemas),
      ...Object.values(schema.properties ?? {}),
      ...(schema.items ? [schema.items] : []),
    ].forEach(child => schemas.add(child));
  }
  return [...schemas]
    .flatMap(schema => (schema.$ref ? [getComponentName(schema.$ref)] : []))
    .sort();
}

/** Returns the limits of each request field, by component and field name. */
export function collectFieldLimits(document: OpenApiDocument) {
  const components = document.components.schemas;
  const limitsByComponent = mapValues(
    pick(components, findRequestComponents(document)),
    ({properties}) =>
      omitBy(
        mapValues(properties, field => getLimits(field, components)),
        isEmpty,
      ),
  );
  return omitBy(limitsByComponent, isEmpty);
}

/** Returns the limits of each upload, by operation id. */
export function collectUploadLimits(document: OpenApiDocument) {
  const operations = keyBy(listOperations(document), 'operationId');
  return omitBy(mapValues(operations, 'x-limits'), isEmpty);
}
