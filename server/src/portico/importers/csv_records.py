"""Reads a CSV file with a header, as its publisher or a spreadsheet saved it."""

import csv
import io
import re
from collections.abc import Iterator
from typing import Annotated, BinaryIO, TypeVar

from pydantic import BaseModel, BeforeValidator, ConfigDict, ValidationError

from portico.importers.context import FormatError, describe_validation_error

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 10


def normalize_decimal(text: str) -> str:
    return text.replace(",", ".").replace("\N{MINUS SIGN}", "-")


# A coordinate is below 1,000, so a comma in it can only be a decimal separator.
Coordinate = Annotated[float, BeforeValidator(normalize_decimal)]


class CsvRecord(BaseModel):
    """Each field is read from the column that its alias or name gives."""

    model_config = ConfigDict(allow_inf_nan=False)


RecordT = TypeVar("RecordT", bound=CsvRecord)


def normalize_column_name(name: str) -> str:
    return re.sub(r"[\W_]", "", name).lower()


def normalize_cell(text: str) -> str:
    """Collapse white space and control characters. PostgreSQL cannot store U+0000."""
    return re.sub(r"[\s\x00-\x1f]+", " ", text).strip()


def find_header(lines: list[str], column_names: list[str]) -> tuple[int, str]:
    """Return the index and the delimiter of the line that holds every one of `column_names`."""
    fewest_missing_names = column_names
    for line_index, line in enumerate(lines[:MAX_HEADER_LINE_NUMBER]):
        for delimiter in DELIMITERS:
            header = set(map(normalize_column_name, next(csv.reader([line], delimiter=delimiter))))
            missing = [name for name in column_names if normalize_column_name(name) not in header]
            if not missing:
                return line_index, delimiter
            fewest_missing_names = min(fewest_missing_names, missing, key=len)
    raise FormatError(f"the header lacks the columns {fewest_missing_names}")


def read_csv_records(file: BinaryIO, model: type[RecordT]) -> Iterator[RecordT]:
    column_names = [field.alias or name for name, field in model.model_fields.items()]
    lines = io.StringIO(file.read().decode("utf-8-sig"), newline="").readlines()
    header_index, delimiter = find_header(lines, column_names)
    reader = csv.reader(
        lines[header_index:], delimiter=delimiter, skipinitialspace=True, strict=True
    )
    header = list(map(normalize_column_name, next(reader)))
    column_indexes = {name: header.index(normalize_column_name(name)) for name in column_names}

    for row in reader:
        if not "".join(row).strip():
            continue
        line_number = header_index + reader.line_num
        if len(row) != len(header):
            raise FormatError(
                f"line {line_number} has {len(row)} fields, but the header has {len(header)};"
                " the file is truncated or the line is not a record"
            )
        values = {name: normalize_cell(row[index]) for name, index in column_indexes.items()}
        try:
            yield model.model_validate(values)
        except ValidationError as error:
            raise FormatError(f"line {line_number}: {describe_validation_error(error)}") from error
