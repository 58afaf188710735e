"""Decoding and normalization of imported text."""

import re
import unicodedata
from http import HTTPStatus

import chardet

from ronda.errors import ApiError

# What Excel and Notepad write on an English or Spanish system. Among all code pages, a short
# Spanish file is as likely to be taken for Central European.
_ENCODINGS = ("utf-8", "utf-8-sig", "utf-16", "cp1252", "mac-roman", "cp850")
_INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\u200b\ufeff\ud800-\udfff]")
_LINE_BREAKS = re.compile(r"\r\n?|[\x0b\x0c]")
_WORD_BOUNDARIES = re.compile(r"(?<=[a-z])(?=[A-Z])|[\W_]+")


def decode_text(content: bytes) -> str:
    # The first accent can be anywhere in a long file.
    result = chardet.detect(content, include_encodings=_ENCODINGS, max_bytes=len(content) + 1)
    if result["encoding"] is None:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "unsupportedFile",
            "The file is neither text nor an unprotected .xlsx workbook. "
            "Save it as .xlsx or as CSV UTF-8.",
        )
    return content.decode(result["encoding"], errors="replace")


def normalize_text(text: str) -> str:
    """Compose accents, and remove control characters and no-break spaces. Line breaks stay."""
    visible_text = _LINE_BREAKS.sub("\n", _INVISIBLE_CHARACTERS.sub("", text))
    return unicodedata.normalize("NFC", visible_text).replace("\xa0", " ")


def normalize_column_name(name: str) -> str:
    """Return lowercase words without accents: "workOrder" and "Work_Order" give "work order"."""
    letters = (c for c in unicodedata.normalize("NFKD", name) if not unicodedata.combining(c))
    return " ".join(_WORD_BOUNDARIES.sub(" ", "".join(letters)).casefold().split())
