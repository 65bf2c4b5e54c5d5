"""Reduces the outline of a track to one position."""

from collections.abc import Sequence


def compute_center_fields(points: Sequence[tuple[float, float]]) -> dict[str, str]:
    """Return the `lat` and `lng` of the centre of the bounding box of the (lat, lng) `points`."""
    if not points:
        return {}
    return {
        name: str(round((min(values) + max(values)) / 2, 7))
        for name, values in zip(("lat", "lng"), zip(*points, strict=True), strict=True)
    }
