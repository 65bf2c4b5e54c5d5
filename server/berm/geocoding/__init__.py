"""Place search and the locality of a position."""
