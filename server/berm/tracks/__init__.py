"""Tracks and the catalog that phones synchronize."""
