"""Tables of the notices package."""
