"""Base classes and field types that the packages' schemas share."""

import unicodedata
from typing import Annotated, Generic, TypeVar

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    field_validator,
)
from pydantic.alias_generators import to_camel

ValueT = TypeVar("ValueT")


def reject_nul(value: ValueT) -> ValueT:
    """Refuse the NUL character, which PostgreSQL cannot store."""
    if isinstance(value, str) and "\x00" in value:
        raise ValueError("text must not contain the NUL character")
    return value


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def normalize_phone_number(value: object) -> object:
    """Remove the direction marks and typographic dashes that a copied number brings along."""
    if not isinstance(value, str):
        return value
    replacement_by_category = {"Cf": "", "Pd": "-"}
    return "".join(
        replacement_by_category.get(unicodedata.category(character), character)
        for character in value
    )


# Metadata for `Annotated`; each goes after the field's length constraints.
BlankAsNone = BeforeValidator(convert_blank_to_none)
SingleLine = BeforeValidator(collapse_whitespace)

# The type of a text parameter in a path or query. RequestModel covers bodies.
ParameterText = Annotated[str, AfterValidator(reject_nul)]
Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
PhoneNumber = Annotated[
    str,
    Field(max_length=30, pattern=r"^\(?\+?[ ()./-]*([0-9][ ()./-]*){3,}$"),
    SingleLine,
    BeforeValidator(normalize_phone_number),
]


class RequestModel(BaseModel):
    """A camelCase request body. Text is trimmed; NUL, lone surrogates and NaN are refused."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    _reject_nul = field_validator("*")(reject_nul)


class ResponseModel(BaseModel):
    """A camelCase response body in which every field is always present."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Page(ResponseModel, Generic[ValueT]):
    """One page of a list. Subclass it to give the OpenAPI component its name."""

    items: list[ValueT]
    next_cursor: str | None
