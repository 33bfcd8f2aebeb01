"""Longest-match search for phrases in a sequence of words."""

from collections.abc import Mapping
from typing import Generic, NamedTuple, TypeVar

from shelflight.nutrition.ingredients.words import Words

ValueT = TypeVar("ValueT")


class PhraseMatch(NamedTuple, Generic[ValueT]):
    """The value of the phrase `words[start:end]`."""

    start: int
    end: int
    value: ValueT


class PhraseMatcher(Generic[ValueT]):
    def __init__(self, values_by_phrase: Mapping[Words, ValueT]) -> None:
        self._values_by_phrase = dict(values_by_phrase)
        self._first_words = {phrase[0] for phrase in values_by_phrase}
        self._prefixes = {
            phrase[:length] for phrase in values_by_phrase for length in range(1, len(phrase))
        }

    def find_matches(self, words: Words) -> list[PhraseMatch[ValueT]]:
        """Return non-overlapping matches in order: the longest phrase at each leftmost start."""
        matches = []
        end = 0
        for start, word in enumerate(words):
            if word in self._first_words and start >= end:
                end = self._find_phrase_end(words, start)
                if end > start:
                    value = self._values_by_phrase[words[start:end]]
                    matches.append(PhraseMatch(start, end, value))
        return matches

    def _find_phrase_end(self, words: Words, start: int) -> int:
        """Return the end index of the longest phrase at `start`, or `start` if there is none."""
        phrase_end = start
        for end in range(start + 1, len(words) + 1):
            candidate = words[start:end]
            if candidate in self._values_by_phrase:
                phrase_end = end
            if candidate not in self._prefixes:
                break
        return phrase_end
