"""Development tools that run beside the server."""
