"""The signed-in account: the /me routes."""
