"""Rewrites a sentence in another form or tense."""

from grammar.rewriting.sentences import rewrite_sentence

__all__ = ["rewrite_sentence"]
