"""Password rules, and bcrypt hashing of passwords and mailed codes."""

import unicodedata
from http import HTTPStatus

import bcrypt

from ronda.errors import ApiError
from ronda.settings import get_settings

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_BYTES = 72


def _encode_secret(secret: str) -> bytes:
    # Keyboards differ in whether they send "ñ" as one code point or two.
    encoded_secret = unicodedata.normalize("NFC", secret).encode()
    if len(encoded_secret) > MAX_PASSWORD_BYTES:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "passwordTooLong",
            f"password exceeds bcrypt's limit of {MAX_PASSWORD_BYTES} bytes.",
        )
    return encoded_secret


def hash_secret(secret: str) -> str:
    salt = bcrypt.gensalt(get_settings().bcrypt_cost)
    return bcrypt.hashpw(_encode_secret(secret), salt).decode()


def verify_secret(secret: str, secret_hash: str | None) -> bool:
    if secret_hash is None:
        # Takes as long as a comparison, so that timing does not reveal which accounts exist.
        hash_secret(secret)
        return False
    return bcrypt.checkpw(_encode_secret(secret), secret_hash.encode())


def hash_new_password(password: str) -> str:
    """Return the hash of `password`, or raise 422 if its length is out of range."""
    if len(password) < MIN_PASSWORD_LENGTH:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "passwordTooShort",
            f"password needs at least {MIN_PASSWORD_LENGTH} characters.",
        )
    return hash_secret(password)
