"""Tables of the moderation package."""
