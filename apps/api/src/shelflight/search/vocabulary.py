"""The words of the catalog, and spelling correction against them."""

from collections import Counter

from rapidfuzz.distance import OSA
from sqlalchemy import Integer, Text, any_, exists, func, insert, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from shelflight.models.search_word import SearchWord
from shelflight.nutrition.ingredients.spelling import list_single_edits
from shelflight.search.parsing.filter_spelling import get_max_edit_count
from shelflight.search.terms import normalize_token

# How many times more frequent a word must be to be preferred despite one more edit. Labels have
# typos too, so a word can occur in the catalog and still be a misspelling.
FREQUENCY_RATIO_PER_EDIT = 200


def add_words(session: Session, token_counts: Counter[str]) -> None:
    frequencies: Counter[str] = Counter()
    for token, count in token_counts.items():
        if (word := normalize_token(token)).isalpha():
            frequencies[word] += count
    words = select(
        func.unnest(literal(list(frequencies), ARRAY(Text))).label("word"),
        func.unnest(literal(list(frequencies.values()), ARRAY(Integer))).label("frequency"),
    ).subquery()
    is_stored = exists().where(
        SearchWord.word == words.c.word, SearchWord.frequency >= words.c.frequency
    )
    new_words = select(words).where(~is_stored)
    session.execute(insert(SearchWord).from_select(["word", "frequency"], new_words))


def correct_word(session: Session, word: str) -> str:
    """Return the catalog's most probable word for `word`, or `word` if none is close."""
    max_edit_count = get_max_edit_count(word)
    if max_edit_count == 0:
        return word
    # An edit leaves a short word with too few of its trigrams to be found by them.
    is_candidate = (
        SearchWord.word == any_(literal(list_single_edits(word), ARRAY(Text)))
        if max_edit_count == 1
        else SearchWord.word.bool_op("%")(word)
    )
    candidates = session.execute(select(SearchWord.word, SearchWord.frequency).where(is_candidate))
    scored_candidates = [
        (frequency / FREQUENCY_RATIO_PER_EDIT**edit_count, candidate)
        for candidate, frequency in candidates
        if (edit_count := OSA.distance(word, candidate)) <= max_edit_count
    ]
    return max(scored_candidates)[1] if scored_candidates else word
