"""Turns a pasted or uploaded checklist into the steps of a form."""
