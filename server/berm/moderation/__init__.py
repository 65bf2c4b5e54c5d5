"""Approvals, claims and reports."""
