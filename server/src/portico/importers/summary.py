from dataclasses import astuple

from rich import box
from rich.table import Column, Table

from portico.importers.context import ImportResult

COUNT_HEADERS = ("Added", "Updated", "Unchanged", "Removed")


def build_summary_table(results: list[ImportResult]) -> Table:
    count_columns = (Column(header, justify="right", no_wrap=True) for header in COUNT_HEADERS)
    table = Table(
        "Data", *count_columns, "Skipped", box=box.SIMPLE_HEAD, show_edge=False, padding=0
    )
    for result in results:
        table.add_row(
            result.label,
            *(f"{count:,}" for count in astuple(result.row_counts)),
            "\n".join(f"{count:,} {reason}" for reason, count in result.skip_counts.most_common()),
        )
    return table
