import {createHours, MADRID} from '../../../../dev/testing/trackFactories';
import {createWeekHours} from '../hours/weekHours';
import {
  createFormValues,
  mergeFormValues,
  trackFormSchema,
} from './trackFormValues';

const base = {...createFormValues(null), name: 'Valle Rojo', position: MADRID};

function getErrors(values) {
  const {error} = trackFormSchema.safeParse(values);
  return Object.fromEntries(
    error?.issues.map(issue => [issue.path[0], issue.message]) ?? [],
  );
}

describe('trackFormSchema', () => {
  test('an empty form lacks only a name and a position', () => {
    expect(getErrors(createFormValues(null))).toEqual({
      name: 'Fill this in.',
      position: 'Set the track’s position.',
    });
  });

  test('blank contact fields become null', () => {
    const values = trackFormSchema.parse({...base, email: ' ', website: ''});

    expect(values).toMatchObject({phone: null, email: null, website: null});
  });

  test('an email without a domain is refused', () => {
    expect(getErrors({...base, email: 'gate'})).toHaveProperty('email');
  });

  test('overlapping hours name their day', () => {
    const rows = createHours({6: ['09:00-14:00', '13:00-18:00']});

    const errors = getErrors({...base, hours: createWeekHours(rows)});

    expect(errors.hours).toMatch(/^Saturday /);
  });
});

describe('mergeFormValues', () => {
  test('combines edits of different fields', () => {
    const local = {...base, description: 'Sand'};
    const remote = {...base, priceText: '€20'};

    const merge = mergeFormValues({base, local, remote});

    expect(merge).toEqual({
      values: {...base, description: 'Sand', priceText: '€20'},
      conflictNames: ['priceText'],
    });
  });

  test('keeps the local value of a field that both changed', () => {
    const local = {...base, services: ['bar' as const]};
    const remote = {...base, services: ['fuel' as const, 'showers' as const]};

    const merge = mergeFormValues({base, local, remote});

    expect(merge).toEqual({values: local, conflictNames: ['services']});
  });

  test('reports no conflict when both made the same change', () => {
    const edited = {...base, name: 'Valle Verde'};

    const merge = mergeFormValues({base, local: edited, remote: edited});

    expect(merge.conflictNames).toEqual([]);
  });
});
