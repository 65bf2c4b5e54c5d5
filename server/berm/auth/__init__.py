"""Accounts, sign-ins and password resets."""
