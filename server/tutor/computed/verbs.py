"""Gives the forms of a verb with the spelling rule behind them."""

import re

from grammar.conjugation import conjugate_verb
from grammar.inflection import (
    MODALS,
    SpellingRule,
    VerbForms,
    find_base_forms,
    inflect_verb,
    list_forms,
)
from grammar.tenses import Person, Tense
from tutor.computed.tenses import summarize_tense
from tutor.computed.verb_requests import (
    FormName,
    VerbRequest,
    find_discussed_verb,
    is_usually_verb,
    parse_verb_request,
    resolve_verb,
)
from tutor.computed.words import describe_plural, find_singular
from tutor.content import format_message, load_messages
from tutor.notes import get_tense_note_id, list_follow_ups
from tutor.reply import Language, Reply, ReplyKind, format_example
from tutor.vocabulary import load_vocabulary

FORM_TENSES = {
    FormName.PAST: Tense.PAST_SIMPLE,
    FormName.PAST_PARTICIPLE: Tense.PRESENT_PERFECT,
    FormName.PRESENT_PARTICIPLE: Tense.PRESENT_CONTINUOUS,
    FormName.THIRD_PERSON: Tense.PRESENT_SIMPLE,
}
FORM_NOTE_IDS = {
    FormName.PAST: ("past-simple", "ed-spelling", "irregular-verbs"),
    FormName.PAST_PARTICIPLE: ("past-participle", "past-vs-participle"),
    FormName.PRESENT_PARTICIPLE: ("ing-spelling", "present-continuous"),
    FormName.THIRD_PERSON: ("third-person-s", "s-es-spelling"),
    FormName.ALL: ("past-vs-participle", "irregular-verbs"),
}
FORM_SUFFIXES = {FormName.PRESENT_PARTICIPLE: "ing", FormName.THIRD_PERSON: "s"}
_VOWEL_CONSONANT_ENDING = re.compile("[aeiouy].*[^aeiou][aeiou][bdglmnprt]$")
NON_VERB_WORDS = MODALS | {"verb", "verbs", "words", "tense", "them", "yesterday", "examples"}


def answer_verb_request(text: str, language: Language) -> Reply | None:
    request = parse_verb_request(text)
    return build_verb_reply(request, language) if request else None


def answer_discussed_verb(text: str, language: Language) -> Reply | None:
    request = find_discussed_verb(text)
    if request and request.form is FormName.THIRD_PERSON and not is_usually_verb(request.words[0]):
        singular = find_singular(request.words[0])
        return describe_plural(singular, language) if singular else None
    return build_verb_reply(request, language) if request else None


def build_verb_reply(request: VerbRequest, language: Language) -> Reply | None:
    word = request.words[0]
    verbs = [verb for verb in map(resolve_verb, request.words) if verb]
    follow_ups = list_follow_ups(language, *FORM_NOTE_IDS[request.form])
    if not verbs:
        if word in NON_VERB_WORDS or word in load_vocabulary().function_words:
            return None
        answer = format_message(language, "unknownVerb")
        return Reply(answer, "rule:verb", ReplyKind.UNKNOWN, follow_ups=follow_ups)
    if request.tense:
        return build_conjugation_reply(verbs[0], request.tense, language)
    forms = inflect_verb(verbs[0])
    if len(verbs) > 1:
        lines = [
            line
            for verb in verbs
            for line in describe_briefly(inflect_verb(verb), request.form, language)
        ]
    elif request.form is FormName.ALL:
        lines = describe_word(word, forms, language) + describe_all_forms(forms, language)
    else:
        lines = describe_word(word, forms, language) + describe_form(forms, request.form, language)
    if f"verbRemark.{forms.base}" in load_messages() and request.form not in FORM_SUFFIXES:
        lines.append(format_message(language, f"verbRemark.{forms.base}"))
    return Reply(
        "\n".join(lines), "rule:verb", tense_id=FORM_TENSES.get(request.form), follow_ups=follow_ups
    )


def describe_word(word: str, forms: VerbForms, language: Language) -> list[str]:
    """Relate the word that the child typed to the verb that the answer is about."""
    other_verbs = [verb for verb in find_base_forms(word) if verb != word]
    if other_verbs:
        key = "alsoFormOf" if word == forms.base else "formOf"
        return [format_message(language, key, word=word, verb=other_verbs[0])]
    if word not in list_forms(forms):
        return [format_message(language, "misspeltForm", word=word)]
    return []


def get_form(forms: VerbForms, name: FormName) -> tuple[tuple[str, ...], SpellingRule]:
    participle_rule = (
        forms.past_rule if forms.past_participle == forms.past else SpellingRule.IRREGULAR
    )
    return {
        FormName.PAST: (forms.past, forms.past_rule),
        FormName.PAST_PARTICIPLE: (forms.past_participle, participle_rule),
        FormName.PRESENT_PARTICIPLE: (forms.present_participle, forms.present_participle_rule),
        FormName.THIRD_PERSON: (forms.third_person, forms.third_person_rule),
    }[name]


def join_variants(variants: tuple[str, ...]) -> str:
    return " / ".join(variants)


def format_principal_parts(forms: VerbForms) -> str:
    return format_example(
        f"{forms.base} → {join_variants(forms.past)} → {join_variants(forms.past_participle)}"
    )


def describe_rule(forms: VerbForms, name: FormName, language: Language) -> str:
    variants, rule = get_form(forms, name)
    key = "spelling.unchanged" if variants[0] == forms.base else f"spelling.{rule}"
    if (
        rule is SpellingRule.ADD_SUFFIX
        and name is not FormName.THIRD_PERSON
        and _VOWEL_CONSONANT_ENDING.search(forms.base)
    ):
        key = "spelling.unstressed"
    suffix = FORM_SUFFIXES.get(name, "ed")
    if (
        name is FormName.THIRD_PERSON
        and variants[0].endswith("es")
        and rule is not SpellingRule.ADD_SUFFIX
    ):
        suffix = "es"
    ending = forms.base[-2:] if forms.base.endswith(("ch", "sh", "ss")) else forms.base[-1]
    return format_message(language, key, verb=forms.base, suffix=suffix, ending=ending)


def describe_form(forms: VerbForms, name: FormName, language: Language) -> list[str]:
    variants, _ = get_form(forms, name)
    examples = {
        FormName.PRESENT_PARTICIPLE: format_example(f"{forms.base} → {variants[0]}"),
        FormName.THIRD_PERSON: format_example(f"he / she / it {variants[0]}"),
    }
    return [
        format_message(language, f"form.{name}", verb=forms.base, form=join_variants(variants)),
        describe_rule(forms, name, language),
        examples.get(name, format_principal_parts(forms)),
    ]


def describe_briefly(forms: VerbForms, name: FormName, language: Language) -> list[str]:
    return (
        [format_principal_parts(forms)]
        if name is FormName.ALL
        else describe_form(forms, name, language)[:2]
    )


def describe_all_forms(forms: VerbForms, language: Language) -> list[str]:
    values = {name.value: join_variants(get_form(forms, name)[0]) for name in FORM_TENSES}
    rule = describe_rule(
        forms, FormName.PAST_PARTICIPLE if forms.is_irregular else FormName.PAST, language
    )
    summary = format_message(
        language, "irregularVerb" if forms.is_irregular else "regularVerb", verb=forms.base
    )
    lines = [summary, format_principal_parts(forms), format_message(language, "form.all", **values)]
    return lines if forms.is_irregular else [*lines, rule]


def build_conjugation_reply(verb: str, tense: Tense, language: Language) -> Reply:
    lines = [summarize_tense(tense, language)]
    for subject, person in (
        ("I", Person.FIRST_SINGULAR),
        ("she", Person.HE),
        ("they", Person.THEY),
    ):
        verb_group = conjugate_verb(subject, person, verb, tense).verb_groups[0]
        lines.append(format_example(f"{subject} **{verb_group}**"))
    follow_ups = list_follow_ups(language, get_tense_note_id(tense))
    return Reply("\n".join(lines), "rule:verb", tense_id=tense, follow_ups=follow_ups)
