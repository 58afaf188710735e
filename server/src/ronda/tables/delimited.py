"""Reads text whose cells are separated by commas, semicolons or tabs."""

import csv
import io
import re
from collections import Counter
from collections.abc import Iterator
from http import HTTPStatus

from ronda.errors import ApiError
from ronda.tables.table import TableRow
from ronda.tables.text import normalize_text

# A tie goes to the delimiter that is least likely to be part of a value.
_DELIMITERS = ("\t", ";", ",")
# `normalize_text` removes this character, so it splits nothing in a one-column file.
_ABSENT_DELIMITER = "\x1f"
_SAMPLE_LENGTH = 65_536
# Excel takes this first line as the delimiter and does not show it as a row.
_DELIMITER_DECLARATION = re.compile(r'"?sep=([^"\n ])"?\n', re.IGNORECASE)


def read_delimited_rows(text: str) -> Iterator[TableRow]:
    text = normalize_text(text)
    if declaration := _DELIMITER_DECLARATION.match(text):
        delimiter, text = declaration[1], text[declaration.end() :]
    else:
        delimiter = _select_delimiter(text[:_SAMPLE_LENGTH])
    # Without `strict`, an unclosed quote would merge the following rows into one cell.
    records = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=True)
    number = 0
    try:
        for number, cells in enumerate(records, start=1):
            if any(cells):
                yield TableRow(number, tuple(cell.strip() for cell in cells))
    except csv.Error as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "unbalancedQuote",
            f"Row {number + 1} has an unbalanced quotation mark or an oversized cell: {error}.",
        ) from error


def _select_delimiter(sample: str) -> str:
    """Return the delimiter that splits the most rows of `sample` into equally many cells.

    `csv.Sniffer` rejects a file with a title row and splits a one-column file at a letter.
    """
    scores = {delimiter: _score_delimiter(sample, delimiter) for delimiter in _DELIMITERS}
    delimiter = max(scores, key=scores.__getitem__)
    return delimiter if scores[delimiter] else _ABSENT_DELIMITER


def _score_delimiter(sample: str, delimiter: str) -> int:
    records = csv.reader(io.StringIO(sample), delimiter=delimiter, skipinitialspace=True)
    cell_counts = [len(cells) for cells in records if any(cells)]
    split_counts = Counter(count for count in cell_counts if count > 1)
    if not split_counts or split_counts.total() * 2 < len(cell_counts):
        return 0
    return max(split_counts.values())
