"""Invented tracks, riders and notices for development and screenshots."""
