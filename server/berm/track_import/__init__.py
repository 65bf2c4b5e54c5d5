"""Bulk import of tracks."""
