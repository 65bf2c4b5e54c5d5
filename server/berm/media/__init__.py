"""Stored photos and videos."""
