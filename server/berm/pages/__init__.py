"""HTML pages that are opened in a browser."""
