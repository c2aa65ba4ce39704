from hypothesis import given
from hypothesis import strategies as st

from portico.core.text import normalize_search_text
from portico.places.postcode_format import normalize_postcode, parse_postcode_prefixes

postcodes = st.from_regex(r"[A-Z][A-HK-Y]?[1-9][0-9A-H]? [0-9][ABD-HJLNP-UW-Z]{2}", fullmatch=True)


@given(postcodes)
def test_normalize_postcode_restores_case_and_space(postcode):
    assert normalize_postcode(postcode.lower().replace(" ", "")) == postcode


@given(postcodes, st.sampled_from(["", " "]))
def test_parse_corrects_exchanged_zero_and_letter_o(postcode, separator):
    text = postcode.translate(str.maketrans("O0", "0O")).replace(" ", separator)

    assert list(map(str, parse_postcode_prefixes(normalize_search_text(text)))) == [postcode]
