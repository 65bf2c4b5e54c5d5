"""Tables of the ratings package."""
