"""Fills the blanks of a homework sentence."""

from grammar.blanks.filling import fill_blanks

__all__ = ["fill_blanks"]
