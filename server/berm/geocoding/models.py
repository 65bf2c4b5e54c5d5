"""Tables of the geocoding package."""
