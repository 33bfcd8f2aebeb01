"""Longest-match search for phrases in a sequence of words."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Generic, TypeVar

from shelflight.nutrition.ingredients.words import Words

ValueT = TypeVar("ValueT")


@dataclass(slots=True)
class _TrieNode(Generic[ValueT]):
    children: dict[str, "_TrieNode[ValueT]"] = field(default_factory=dict)
    # Empty unless a phrase ends at this node.
    values: list[ValueT] = field(default_factory=list)


class PhraseMatcher(Generic[ValueT]):
    def __init__(self, entries: Iterable[tuple[Iterable[Words], ValueT]]) -> None:
        """Index `entries` of phrases and their value. A phrase can occur in several entries."""
        self._root: _TrieNode[ValueT] = _TrieNode()
        for phrases, value in entries:
            for phrase in phrases:
                node = self._root
                for word in phrase:
                    node = node.children.setdefault(word, _TrieNode())
                node.values.append(value)

    def find_matches(self, words: Words) -> list[tuple[int, int, ValueT]]:
        """Return (start, end, value) for each value of each leftmost longest phrase, in order."""
        first_words = self._root.children
        matches = []
        end = 0
        for start, word in enumerate(words):
            if word in first_words and start >= end:
                end, values = self._match_longest_phrase(words, start)
                for value in values:
                    matches.append((start, end, value))
        return matches

    def find_phrase_end(self, words: Words, start: int) -> int:
        """Return the end index of the longest phrase at `start`, or `start` if there is none."""
        return self._match_longest_phrase(words, start)[0]

    def _match_longest_phrase(self, words: Words, start: int) -> tuple[int, list[ValueT]]:
        node = self._root
        index = end = start
        values: list[ValueT] = []
        while index < len(words) and words[index] in node.children:
            node = node.children[words[index]]
            index += 1
            if node.values:
                end, values = index, node.values
        return end, values
