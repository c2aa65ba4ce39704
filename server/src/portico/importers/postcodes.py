"""Code-Point Open for Great Britain, and the open postcode list for Northern Ireland."""

import fnmatch
import statistics
from collections import Counter, defaultdict
from typing import Any, BinaryIO
from zipfile import ZipFile

import psycopg
from sqlalchemy import CheckConstraint, Column, Double, Integer, Select, Table, Text, func, select
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session

from portico.core.bulk import copy_rows
from portico.core.geography import WGS84_SRID
from portico.core.table_sync import create_temporary_table
from portico.importers.context import DatasetError, FormatError, ImportContext, ImportResult
from portico.importers.csv_records import Coordinate, CsvRecord, read_csv_records
from portico.places.postcode_format import normalize_postcode
from portico.places.storage import replace_postcodes

CODE_POINT_FILE_NAME = "codepo_gb.zip"
CODE_POINT_MEMBER_PATTERN = "Data/CSV/*.csv"
CODE_POINT_AREA_COLUMNS = ("country", "nhs_region", "nhs_authority", "county", "district", "ward")
NO_COORDINATES_QUALITY = 90
BRITISH_NATIONAL_GRID_SRID = 27700
NORTHERN_IRELAND_FILE_NAME = "ni_postcodes.csv"


class NorthernIrelandRecord(CsvRecord):
    postcode: str
    lat: Coordinate
    lon: Coordinate

    @property
    def is_in_northern_ireland(self) -> bool:
        return 54 < self.lat < 55.4 and -8.2 < self.lon < -5.4


def stage_northern_ireland(context: ImportContext, table: Table) -> Counter[str]:
    """Store the median of each postcode's points in `table`, and return the skip counts."""
    records: defaultdict[str, list[NorthernIrelandRecord]] = defaultdict(list)
    skip_counts: Counter[str] = Counter()
    with context.open_file(NORTHERN_IRELAND_FILE_NAME) as file:
        for record in read_csv_records(file, NorthernIrelandRecord):
            code = normalize_postcode(record.postcode)
            if code is None:
                skip_counts["malformed"] += 1
            elif code.startswith("BT") and record.is_in_northern_ireland:
                records[code].append(record)
            else:
                skip_counts["not in Northern Ireland"] += 1
    context.register_file(NORTHERN_IRELAND_FILE_NAME, len(records))
    rows = (
        (
            code,
            statistics.median(record.lat for record in group),
            statistics.median(record.lon for record in group),
        )
        for code, group in records.items()
    )
    copy_rows(context.session, table.name, table.c.keys(), rows)
    return skip_counts


def build_code_point_columns() -> list[Column[Any]]:
    return [
        Column("code", Text, CheckConstraint("length(code) BETWEEN 5 AND 8"), nullable=False),
        Column("quality", Integer, nullable=False),
        Column("easting", Integer, CheckConstraint("easting BETWEEN 0 AND 700000"), nullable=False),
        Column(
            "northing", Integer, CheckConstraint("northing BETWEEN 0 AND 1300000"), nullable=False
        ),
        *(Column(name, Text) for name in CODE_POINT_AREA_COLUMNS),
    ]


def copy_code_point_archive(session: Session, file: BinaryIO, table: Table) -> None:
    """Pass the CSV members to PostgreSQL unparsed, which is several times faster than `csv`."""
    cursor = session.connection().connection.cursor()
    with ZipFile(file) as archive:
        member_names = fnmatch.filter(archive.namelist(), CODE_POINT_MEMBER_PATTERN)
        if not member_names:
            raise FormatError(f"the archive has no {CODE_POINT_MEMBER_PATTERN}")
        for member_name in member_names:
            content = archive.read(member_name)
            try:
                with cursor.copy(f"COPY {table.name} FROM STDIN (FORMAT csv)") as copy:
                    copy.write(content)
            except (psycopg.DataError, psycopg.IntegrityError) as error:
                raise FormatError(f"{member_name}: {error.diag.message_primary}") from error


def stage_code_point(context: ImportContext, table: Table) -> Counter[str]:
    """Store the archive's rows in `table`, and return the skip counts."""
    with context.open_file(CODE_POINT_FILE_NAME) as file:
        copy_code_point_archive(context.session, file, table)
    counts = select(func.count(), func.count().filter(table.c.quality == NO_COORDINATES_QUALITY))
    row_count, unlocated_count = context.session.connection().execute(counts).one()
    context.register_file(CODE_POINT_FILE_NAME, row_count - unlocated_count)
    return Counter({"no coordinates": unlocated_count})


def select_code_point_rows(table: Table) -> Select[str, float, float]:
    grid_point = func.ST_Point(table.c.easting, table.c.northing, BRITISH_NATIONAL_GRID_SRID)
    # The outward code may be padded with spaces, or have none after it.
    code = func.concat(func.rtrim(func.left(table.c.code, -3)), " ", func.right(table.c.code, 3))
    points = (
        select(code.label("code"), func.ST_Transform(grid_point, WGS84_SRID).label("point"))
        .where(table.c.quality != NO_COORDINATES_QUALITY)
        # OFFSET stops the planner from inlining the subquery and transforming each point twice.
        .offset(0)
        .subquery()
    )
    return select(points.c.code, func.ST_Y(points.c.point), func.ST_X(points.c.point))


def import_postcodes(context: ImportContext) -> list[ImportResult]:
    session = context.session
    with (
        create_temporary_table(session, "code_point", *build_code_point_columns()) as code_point,
        create_temporary_table(
            session, "ni_points", Column("code", Text), Column("lat", Double), Column("lng", Double)
        ) as northern_ireland,
    ):
        skip_counts = stage_northern_ireland(context, northern_ireland)
        skip_counts += stage_code_point(context, code_point)
        rows = select_code_point_rows(code_point).union_all(select(northern_ireland))
        try:
            postcode_counts, district_counts = replace_postcodes(session, select(rows.subquery()))
        except IntegrityError as error:
            path = context.directory / CODE_POINT_FILE_NAME
            raise DatasetError(f"{path}: a postcode occurs more than once") from error
    return [
        ImportResult("Postcodes", postcode_counts, skip_counts),
        ImportResult("Postcode districts", district_counts),
    ]
