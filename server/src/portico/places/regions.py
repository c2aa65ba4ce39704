from portico.core.geography import Nation

NATION_NAMES = {
    Nation.ENGLAND: "England",
    Nation.SCOTLAND: "Scotland",
    Nation.WALES: "Wales",
    Nation.NORTHERN_IRELAND: "Northern Ireland",
}


def format_region(area_name: str | None, nation: Nation) -> str:
    """Return "Isle of Wight, England", or the nation alone if `area_name` is None."""
    return f"{area_name}, {NATION_NAMES[nation]}" if area_name else NATION_NAMES[nation]
