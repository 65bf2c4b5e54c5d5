"""Operator notices and the inbox."""
