"""Chooses the answer for each blank."""

from collections.abc import Sequence
from dataclasses import replace

from grammar.blanks.inference import Inference, infer_tense
from grammar.blanks.templates import Blank, Template, read_template
from grammar.checking import inspect_text
from grammar.conjugation import conjugate_verb
from grammar.inflection import MODALS
from grammar.lexicon import Slot, get_slot_forms
from grammar.parsing.context import Context
from grammar.parsing.sentences import SKIPPED
from grammar.parsing.syntax import Clause, Finding, Sentence
from grammar.results import BlankAnswer, BlankReason, BlankResult
from grammar.rules.verb_forms import has_agent, lacks_agent_subject
from grammar.tenses import Form, Person, Tense
from grammar.tokens import tokenize_text
from grammar.verb_plans import VerbPlan, build_verb_words, read_plan
from grammar.words.function_words import MEDIAL_ADVERBS, PARTICIPIAL_ADJECTIVES


class _Trial:
    """The analysis of a template that is completed with `fillers`, seen from one blank."""

    def __init__(self, template: Template, fillers: Sequence[str], blank_index: int, step_count: int):
        text, self.indexes = template.fill(fillers)
        self.text = fillers[blank_index]
        self.start = self.indexes[blank_index]
        self.end = self.start + len(tokenize_text(self.text))
        self.context = Context(text, step_count)
        self.sentences, self.findings = inspect_text(self.context)

    @property
    def local_findings(self) -> list[Finding]:
        return [item for item in self.findings if item.start < self.end and self.start < item.end]

    @property
    def has_mistake(self) -> bool:
        return any(finding.rule for finding in self.findings)

    def find_clause(self) -> tuple[Sentence, Clause] | None:
        """Return the clause whose verb chain overlaps the blank."""
        for sentence in self.sentences:
            for clause in sentence.clauses if sentence.is_complete else ():
                if any(self.start <= verb.position < self.end for verb in clause.chain.verbs):
                    return sentence, clause
        return None

    def get_tense(self) -> Tense | None:
        found = self.find_clause()
        plan = read_plan(self.context, *found) if found and found[1].subject else None
        return plan.tense if plan and not plan.modal else None


class _Solver:
    """Fills the blanks in turn. An unfilled blank holds a Future Simple placeholder."""

    def __init__(self, template: Template, tense: Tense | None) -> None:
        self.template = template
        self.tense = tense
        self.fillers = [
            blank.options[0] if blank.options else _conjugate(blank, Person.HE, Tense.FUTURE_SIMPLE)
            for blank in template.blanks
        ]
        self.answers: dict[int, BlankAnswer] = {}
        self.step_count = 0

    def solve(self) -> BlankResult | None:
        indexes = range(len(self.fillers))
        # Certain answers come first, because each can be the context for another blank.
        for index in (*indexes, *indexes[:-1]) if len(indexes) > 1 else ():
            answer = None if index in self.answers else self.answer_blank(index)
            if answer and answer.reason is not BlankReason.AMBIGUOUS:
                self.answers[index], self.fillers[index] = answer, answer.text
        has_guessed = False
        for index in (index for index in indexes if index not in self.answers):
            answer = self.answer_blank(index)
            if answer is None:
                return None
            has_guessed = has_guessed or answer.reason is BlankReason.AMBIGUOUS
            self.answers[index] = replace(answer, reason=BlankReason.AMBIGUOUS) if has_guessed else answer
            self.fillers[index] = answer.text
        completed = self.try_filler(0, self.fillers[0])
        if completed.has_mistake:
            return None
        answers = tuple(self.answers[index] for index in indexes)
        return BlankResult(completed.context.text, answers)

    def answer_blank(self, index: int) -> BlankAnswer | None:
        has_options = bool(self.template.blanks[index].options)
        return self.choose_option(index) if has_options else self.inflect_hint(index)

    def try_filler(self, index: int, filler: str) -> _Trial:
        fillers = [*self.fillers[:index], filler, *self.fillers[index + 1 :]]
        trial = _Trial(self.template, fillers, index, self.step_count)
        self.step_count = trial.context.step_count
        return trial

    def infer_tense(self, trial: _Trial, clause: Clause) -> Inference:
        if self.tense:
            return Inference((self.tense,), BlankReason.REQUESTED_TENSE)
        unfilled = {
            start
            for index, start in enumerate(trial.indexes)
            if index not in self.answers
        }
        return infer_tense(trial.context, trial.sentences, clause, unfilled)

    def inflect_hint(self, index: int) -> BlankAnswer | None:
        blank = self.template.blanks[index]
        trial = self.try_filler(index, _conjugate(blank, Person.HE, Tense.FUTURE_SIMPLE))
        found = trial.find_clause()
        clause = found[1] if found else None
        if clause is None or clause.subject is None or not _is_finite_position(trial, clause):
            return self.choose_non_finite_form(index)
        inference = self.infer_tense(trial, clause)
        is_passive = has_agent(trial.context, clause) or lacks_agent_subject(trial.context, clause)
        if is_passive and (blank.subject or blank.adverb):
            return None
        texts = [
            _conjugate_passive(blank, clause.subject.person, tense)
            if is_passive
            else _conjugate(blank, clause.subject.person, tense)
            for tense in inference.tenses
        ]
        subject = trial.context.get_text(clause.subject.start, clause.subject.end)
        alternatives = tuple(zip(texts[1:], inference.tenses[1:], strict=True))
        return BlankAnswer(
            texts[0], inference.reason, inference.tenses[0], blank.verb, subject, inference.trigger, alternatives
        )

    def choose_non_finite_form(self, index: int) -> BlankAnswer | None:
        blank = self.template.blanks[index]
        slots = (Slot.BASE, Slot.PRESENT_PARTICIPLE, Slot.PAST_PARTICIPLE)
        forms = [get_slot_forms(blank.verb, slot)[0] for slot in slots]
        if forms[1] in PARTICIPIAL_ADJECTIVES:
            # Only the meaning decides between "boring" and "bored".
            return None
        prefix = ["not"] * blank.is_negative + [blank.adverb]
        candidates = [[*prefix, form] for form in dict.fromkeys(forms)] + [[*prefix, "to", blank.verb]]
        if blank.is_negative:
            candidates.append(["do not", blank.verb])
        trials = [
            self.try_filler(index, " ".join(filter(None, [*words, blank.particle])))
            for words in candidates
        ]
        fitting = [trial for trial in trials if not trial.local_findings and _is_verbal(trial)]
        in_chain = [trial for trial in fitting if trial.find_clause()]
        fitting = in_chain or fitting
        if not fitting or blank.subject:
            return None
        found = fitting[0].find_clause()
        if found and len(fitting) > 1 and has_agent(fitting[0].context, found[1]):
            fitting.reverse()
        best = fitting[0]
        trigger = _find_governor(best)
        if not trigger:
            return BlankAnswer(best.text, BlankReason.IMPERATIVE, verb=blank.verb)
        alternatives = () if found else tuple((trial.text, None) for trial in fitting[1:])
        return BlankAnswer(best.text, BlankReason.AFTER_WORD, best.get_tense(), blank.verb, "", trigger, alternatives)

    def choose_option(self, index: int) -> BlankAnswer | None:
        trials = [self.try_filler(index, option) for option in self.template.blanks[index].options]
        possible = [trial for trial in trials if not trial.has_mistake]
        verified = [trial for trial in possible if not trial.findings]
        if not verified:
            return None
        is_only = len(verified) == 1 and all(trial.local_findings for trial in possible if trial.findings)
        found = verified[0].find_clause()
        if found is None:
            return BlankAnswer(verified[0].text, BlankReason.ONLY_OPTION) if is_only else None
        inference = self.infer_tense(verified[0], found[1])
        ranked = [trial for tense in inference.tenses for trial in verified if trial.get_tense() is tense]
        is_inferred = inference.reason is not BlankReason.AMBIGUOUS and bool(ranked)
        if is_inferred and sum(trial.get_tense() is ranked[0].get_tense() for trial in ranked) == 1:
            reason, choices = inference.reason, ranked
        else:
            reason, choices = BlankReason.ONLY_OPTION if is_only else BlankReason.AMBIGUOUS, verified
        best = choices[0]
        clause = (best.find_clause() or found)[1]
        subject = best.context.get_text(clause.subject.start, clause.subject.end) if clause.subject else ""
        alternatives = tuple((trial.text, trial.get_tense()) for trial in choices[1:])
        trigger = inference.trigger if reason is inference.reason else ""
        return BlankAnswer(best.text, reason, best.get_tense(), clause.verb, subject, trigger, alternatives)


def fill_blanks(
    text: str, *, options: Sequence[str] = (), tense: Tense | None = None
) -> BlankResult | None:
    """Fill the blanks of `text`. Return None when no answer can be justified.

    `options` are the choices for a single blank, and `tense` is a tense that the exercise names.
    """
    template = read_template(text, options)
    return _Solver(template, tense).solve() if template else None


def _is_finite_position(trial: _Trial, clause: Clause) -> bool:
    """Return whether the placeholder's "will" begins a well-formed clause."""
    subject, verbs = clause.subject, clause.chain.verbs
    if subject is None or clause.fault or clause.connector == SKIPPED:
        return False
    is_own_chain = len(verbs) == 2 and trial.start <= verbs[0].position < verbs[1].position < trial.end
    is_sound_subject = not any(item.rule for item in subject.findings)
    return is_own_chain and is_sound_subject and trial.context.words[subject.head] not in MODALS


def _is_verbal(trial: _Trial) -> bool:
    """Return whether the filler was parsed as a verb, rather than as a noun or an adjective."""
    return trial.find_clause() is not None or any(
        clause.tail.non_finite_start is not None and clause.tail.non_finite_start <= trial.start < clause.end
        for sentence in trial.sentences
        for clause in sentence.clauses
    ) or trial.text.endswith("ing")


def _find_governor(trial: _Trial) -> str:
    found = trial.find_clause()
    if found:
        earlier = [verb for verb in found[1].chain.verbs if verb.position < trial.start]
        return earlier[-1].full_word if earlier else ""
    index = trial.start - 1
    while trial.context.words[index] in MEDIAL_ADVERBS | {"not", "me", "him", "her", "us", "them"}:
        index -= 1
    return trial.context.words[index]


def _conjugate(blank: Blank, person: Person, tense: Tense) -> str:
    form = Form.QUESTION if blank.subject else Form.NEGATIVE if blank.is_negative else Form.STATEMENT
    adverb = "not" if blank.subject and blank.is_negative else blank.adverb or None
    text = conjugate_verb(blank.subject, person, blank.verb, tense, form, adverb).verb_groups[0]
    return f"{text} {blank.particle}".strip()


def _conjugate_passive(blank: Blank, person: Person, tense: Tense) -> str:
    plan = replace(VerbPlan(blank.verb, tense.time).with_tense(tense), is_passive=True)
    operator, *rest = build_verb_words(plan, person)
    return " ".join([operator, *["not"] * blank.is_negative, *rest, blank.particle]).strip()
