"""Decoding and normalization of imported text."""

import re
import unicodedata
from http import HTTPStatus

import charset_normalizer

from ronda.errors import ApiError

# What Excel and Notepad write on an English or Spanish system. Among all code pages, a short
# Spanish file is as likely to be taken for Central European.
_ENCODINGS = ["utf_8", "utf_16", "cp1252", "mac_roman"]
_INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\u200b\ufeff\ud800-\udfff]")
_LINE_BREAKS = re.compile(r"\r\n?|[\x0b\x0c]")
_WORD_BOUNDARIES = re.compile(r"(?<=[a-z])(?=[A-Z])|[\W_]+")


def decode_text(content: bytes) -> str:
    match = charset_normalizer.from_bytes(content, cp_isolation=_ENCODINGS).best()
    if match is None:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "unsupportedFile",
            "The file is neither text nor an unprotected .xlsx workbook. "
            "Save it as .xlsx or as CSV UTF-8.",
        )
    return str(match)


def normalize_text(text: str) -> str:
    """Compose accents, and remove control characters and no-break spaces. Line breaks stay."""
    visible_text = _LINE_BREAKS.sub("\n", _INVISIBLE_CHARACTERS.sub("", text))
    return unicodedata.normalize("NFC", visible_text).replace("\xa0", " ")


def normalize_column_name(name: str) -> str:
    """Return lowercase words without accents: "workOrder" and "Work_Order" give "work order"."""
    letters = (c for c in unicodedata.normalize("NFD", name) if not unicodedata.combining(c))
    return " ".join(_WORD_BOUNDARIES.sub(" ", "".join(letters)).casefold().split())
