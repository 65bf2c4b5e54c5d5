"""The Berm API server."""
