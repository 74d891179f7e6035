from grammar.tenses import SYLLABUS_ORDER, Tense, get_tense


def test_syllabus_starts_with_the_lower_primary_tenses():
    assert SYLLABUS_ORDER[:3] == ("presentSimple", "presentContinuous", "pastSimple")


def test_simple_tense_names():
    tense = Tense.FUTURE_SIMPLE
    assert (tense.name_en, tense.name_zh) == ("Future Simple", "簡單將來式")


def test_compound_tense_names():
    tense = Tense.PAST_PERFECT_CONTINUOUS
    assert (tense.name_en, tense.name_zh) == ("Past Perfect Continuous", "過去完成進行式")


def test_get_tense_inverts_the_time_and_aspect_properties():
    for tense in Tense:
        aspect = {"is_perfect": tense.is_perfect, "is_continuous": tense.is_continuous}
        assert get_tense(tense.time, **aspect) is tense
