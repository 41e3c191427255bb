from typing import Annotated

from pydantic import Field

from liasse.languages import Language
from liasse.schemas import ApiModel, EmailAddress, Line

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128

Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
Token = Annotated[str, Field(min_length=1, max_length=1000)]


class SignUpRequest(ApiModel):
    email: EmailAddress
    password: NewPassword
    full_name: Line | None = None
    language: Language | None = Field(None, description="Defaults to Accept-Language.")


class SignInRequest(ApiModel):
    email: EmailAddress
    password: Password


class EmailRequest(ApiModel):
    email: EmailAddress


class VerificationRequest(ApiModel):
    token: Token


class RefreshRequest(ApiModel):
    refresh_token: Token


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str
