from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from berm.schemas import Email, RequestModel, ResponseModel, SingleLine

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

DisplayName = Annotated[str, Field(min_length=2, max_length=40), SingleLine]
NewPassword = Annotated[
    str,
    StringConstraints(
        min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH, strip_whitespace=False
    ),
]
CurrentPassword = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH, strip_whitespace=False)
]
RandomToken = Annotated[str, Field(min_length=1, max_length=200)]


class RegisterRequest(RequestModel):
    display_name: DisplayName
    email: Email
    password: NewPassword
    accepted_terms: Literal[True]


class LoginRequest(RequestModel):
    email: Email
    password: CurrentPassword


class RefreshRequest(RequestModel):
    refresh_token: RandomToken


class ForgotPasswordRequest(RequestModel):
    email: Email


class ResetPasswordRequest(RequestModel):
    token: RandomToken
    password: NewPassword


class Tokens(ResponseModel):
    access_token: str
    refresh_token: str
    poll_token: str
