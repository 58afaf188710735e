"""Typed configuration, read from the environment."""

from decimal import Decimal
from functools import cache
from typing import Literal

from pydantic import EmailStr, Field, NameEmail, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The only configuration that migrations need."""

    model_config = SettingsConfigDict(
        # Unlike env_prefix, an alias puts the variable's name in validation errors.
        alias_generator=lambda field_name: f"RONDA_{field_name.upper()}",
        env_ignore_empty=True,
        hide_input_in_errors=True,
    )

    database_url: SecretStr = Field(validation_alias="DATABASE_URL")


class Settings(DatabaseSettings):
    redis_url: SecretStr = Field(validation_alias="REDIS_URL")
    task_queue: str = "ronda"
    media_store: str
    """A directory, or an `s3://` URL."""

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: NameEmail
    operator_email: EmailStr
    """Receives subscription orders."""

    bcrypt_cost: int = Field(default=12, ge=4, le=31)
    ip_rate_limit: int = Field(default=200, gt=0)
    """Sign-in, sign-up, reset and join attempts that one IP address may make in 15 minutes."""

    currency: str = Field(default="USD", pattern=r"^[A-Z]{3}$")
    monthly_price: Decimal = Field(default=Decimal(15), gt=0)
    yearly_price: Decimal = Field(default=Decimal(150), gt=0)


@cache
def get_settings() -> Settings:
    return Settings()
