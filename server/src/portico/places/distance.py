import math

from portico.core.geography import Point

METRES_PER_DEGREE = 111_195


def measure_distance_metres(first: Point, second: Point) -> float:
    """Use an equirectangular projection, which is accurate over a few kilometres."""
    lng_degrees = (first.lng - second.lng) * math.cos(math.radians(first.lat))
    return math.hypot(first.lat - second.lat, lng_degrees) * METRES_PER_DEGREE
