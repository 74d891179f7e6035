# What the learner reads after a wrong answer. The app shows the correct answer beside it.
# Each message states a fact about the correct answer, so that it is true whatever was typed.

pronoun_agreement:
  en: With “{subject}”, use “{expected}”, not “{actual}”.
  zh: 主語是 {subject}，要用 {expected}，不是 {actual}。
singular_agreement:
  en: “{subject}” is like he, she or it, so use “{expected}”, not “{actual}”.
  zh: "{subject} 和 he、she、it 一樣，要用 {expected}，不是 {actual}。"
plural_agreement:
  en: Think of “{subject}” as “{pronoun}”, so use “{expected}”, not “{actual}”.
  zh: "{subject} 可以換成 {pronoun}，所以用 {expected}，不是 {actual}。"
other_word:
  en: Here we need “{expected}”, not “{actual}”.
  zh: 這裏要用 {expected}，不是 {actual}。

unmarked_past:
  en: This is about the past, so “{actual}” becomes “{expected}”.
  zh: 這是過去的事，所以 {actual} 要變成 {expected}。
tense_against_context:
  en: The {actual_tense_en} does not fit here. {reason_en}
  zh: 這裏不適合用{actual_tense_zh}。{reason_zh}
tense_against_instruction:
  en: You used the {actual_tense_en}. This question needs the {tense_en}.
  zh: 你用了{actual_tense_zh}，這題要用{tense_zh}。
tense_form:
  en: Here we need the {tense_en}, “{answer}”.
  zh: 這裏要用{tense_zh} {answer}。

missing_auxiliary:
  en: Don't leave out “{expected}”.
  zh: 不要漏了 {expected}。
extra_auxiliary:
  en: We don't need “{actual}” here.
  zh: 這裏不用加 {actual}。
wrong_auxiliary:
  en: Use “{expected}” here, not “{actual}”.
  zh: 這裏要用 {expected}，不是 {actual}。
auxiliary_form:
  en: After “{auxiliary}”, use “{expected}”, not “{actual}”.
  zh: "{auxiliary} 後面要用 {expected}，不是 {actual}。"

missing_negation:
  en: "This sentence needs “not”: “{answer}”."
  zh: 這是否定句，要有 not：{answer}。
extra_negation:
  en: We don't need “not” here.
  zh: 這裏不用加 not。
negation_order:
  en: “Not” goes straight after “{operator}”.
  zh: not 要緊接在 {operator} 後面。
question_order:
  en: In this question, “{operator}” comes before “{subject}”.
  zh: 這是問句，{operator} 要放在 {subject} 前面。
subject_order:
  en: In this question, “{subject}” goes straight after “{operator}”.
  zh: 這是問句，{subject} 要緊接在 {operator} 後面。
missing_subject:
  en: Put “{subject}” after “{operator}” to make the question.
  zh: 要在 {operator} 後面加上 {subject}，問句才完整。
missing_apostrophe:
  en: “{expected}” needs the little mark ' before the t.
  zh: "{expected} 的 t 前面要加小撇號（'）。"

past_marked_twice:
  en: “{auxiliary}” already shows the past, so use “{expected}”, not “{actual}”.
  zh: "{auxiliary} 已經表示過去，所以要用 {expected}，不是 {actual}。"
third_person_marked_twice:
  en: “{auxiliary}” already has the s, so use “{expected}”, not “{actual}”.
  zh: "{auxiliary} 已經有 s，所以要用 {expected}，不是 {actual}。"
base_form:
  en: "After “{auxiliary}”, the verb does not change: “{expected}”."
  zh: "{auxiliary} 後面要用動詞原形 {expected}。"
ing_form:
  en: "After “{auxiliary}”, use the -ing form here: “{expected}”."
  zh: 這裏 {auxiliary} 後面要用 -ing 形式 {expected}。
regular_participle:
  en: "After “{auxiliary}”, use the -ed form here: “{expected}”."
  zh: 這裏 {auxiliary} 後面要用 -ed 形式 {expected}。
irregular_participle:
  en: "After “{auxiliary}”, use “{expected}”. Remember: {base}, {past}, {participle}."
  zh: "{auxiliary} 後面要用 {expected}。記住：{base}、{past}、{participle}。"
past_form:
  en: In the Past Simple, “{base}” becomes “{expected}”.
  zh: 用簡單過去式時，{base} 要變成 {expected}。
unchanged_past_form:
  en: In the Past Simple, “{base}” is spelt just the same.
  zh: 用簡單過去式時，{base} 的寫法不變。
present_form:
  en: In the Present Simple, use “{expected}” here, not “{actual}”.
  zh: 這裏要用簡單現在式 {expected}，不是 {actual}。
irregular_verb:
  en: "“{base}” is special: {base}, {past}, {participle}."
  zh: "{base} 是不規則動詞：{base}、{past}、{participle}。"

# One message for each grammar.inflection.SpellingRule.
addSuffix:
  en: "Just add “{suffix}” to “{base}”: “{expected}”."
  zh: "{base} 後面直接加 {suffix} 就可以：{expected}。"
keepE:
  en: "Keep all of “{base}” and add “ing”: “{expected}”."
  zh: "{base} 的 e 要保留，直接加 ing：{expected}。"
addEs:
  en: "“{base}” needs “es” at the end: “{expected}”."
  zh: "{base} 後面要加 es：{expected}。"
addD:
  en: "“{base}” already ends in e, so just add d: “{expected}”."
  zh: "{base} 已經以 e 結尾，只要加 d：{expected}。"
yToI:
  en: "Change the y at the end of “{base}” to “{y_ending}”: “{expected}”."
  zh: 把 {base} 結尾的 y 改成 {y_ending}：{expected}。
dropE:
  en: "Take the last e off “{base}”, then add “ing”: “{expected}”."
  zh: 先去掉 {base} 結尾的 e，再加 ing：{expected}。
ieToY:
  en: "Change the ie in “{base}” to y, then add “ing”: “{expected}”."
  zh: 先把 {base} 的 ie 改成 y，再加 ing：{expected}。
doubleConsonant: &double_consonant
  en: "Double the last letter of “{base}”: “{expected}”."
  zh: "{base} 的最後一個字母要寫兩次：{expected}。"
doubleLBritish: *double_consonant
addK:
  en: "Add a k to “{base}” before “{suffix}”: “{expected}”."
  zh: "{base} 後面先加 k，再加 {suffix}：{expected}。"
irregular:
  en: "“{base}” is special: here it becomes “{expected}”."
  zh: "{base} 的變化很特別，這裏要用 {expected}。"
