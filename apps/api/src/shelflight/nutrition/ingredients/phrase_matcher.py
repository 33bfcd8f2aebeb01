"""Longest-match search for phrases in a sequence of words."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Generic, TypeVar

from shelflight.nutrition.ingredients.words import Words

ValueT = TypeVar("ValueT")


class PhraseMatcher(Generic[ValueT]):
    def __init__(self, entries: Iterable[tuple[Iterable[Words], ValueT]]) -> None:
        """Index `entries` of phrases and their value. A phrase can occur in several entries."""
        values_by_phrase: defaultdict[Words, list[ValueT]] = defaultdict(list)
        for phrases, value in entries:
            for phrase in phrases:
                values_by_phrase[phrase].append(value)
        self._values_by_phrase = dict(values_by_phrase)
        self._first_words = {phrase[0] for phrase in values_by_phrase}
        self._prefixes = {
            phrase[:length] for phrase in values_by_phrase for length in range(1, len(phrase))
        }

    def find_matches(self, words: Words) -> list[tuple[int, int, ValueT]]:
        """Return (start, end, value) for each value of each leftmost longest phrase, in order."""
        first_words = self._first_words
        if first_words.isdisjoint(words):
            return []
        matches = []
        end = 0
        for start in [index for index, word in enumerate(words) if word in first_words]:
            if start >= end:
                end = self.find_phrase_end(words, start)
                for value in self._values_by_phrase.get(words[start:end], ()):
                    matches.append((start, end, value))
        return matches

    def find_phrase_end(self, words: Words, start: int) -> int:
        """Return the end index of the longest phrase at `start`, or `start` if there is none."""
        phrase_end = start
        for end in range(start + 1, len(words) + 1):
            candidate = words[start:end]
            if candidate in self._values_by_phrase:
                phrase_end = end
            if candidate not in self._prefixes:
                break
        return phrase_end
