# One reason for each member of grammar.results.Rule.
mistake.thirdPersonS:
  en: '"{subject}" is one person or thing, like he, she or it, so the verb needs -s or -es.'
  zh: 主語 {subject} 是第三人稱單數，動詞要加 -s 或 -es。
mistake.noThirdPersonS:
  en: Only he, she, it or one person or thing takes -s. "{subject}" does not.
  zh: 只有第三人稱單數的動詞才加 -s，{subject} 不用加。
mistake.auxiliaryAgreement:
  en: The verb has to match the subject "{subject}".
  zh: 動詞要配合主語 {subject}。
mistake.pastTime:
  en: '"{trigger}" tells us it is in the past, so the verb needs a past form.'
  zh: '{trigger} 表示事情在過去，動詞要用過去式。'
mistake.pastSequence:
  en: '"{trigger}" is in the past, so this verb needs a past form too.'
  zh: '{trigger} 是過去式，這個動詞也要用過去式。'
mistake.finishedTime:
  en: '"{trigger}" is a finished time, so we can''t use the Present Perfect with it.'
  zh: '{trigger} 是已經結束的時間，不能配 Present Perfect（現在完成式）。'
mistake.futureTime:
  en: '"{trigger}" is in the future, so the verb needs a future form.'
  zh: '{trigger} 是將來的時間，動詞要用將來式。'
mistake.happeningNow:
  en: '"{trigger}" tells us it is happening now, so use am, is or are + verb-ing.'
  zh: '{trigger} 表示事情正在發生，要用 am、is、are + 動詞-ing。'
mistake.perfectWithSince:
  en: '"{trigger}" joins the past to now, so use have or has + past participle.'
  zh: '{trigger} 把過去和現在連起來，要用 have 或 has + 過去分詞。'
mistake.forWithDuration:
  en: '"{trigger}" tells how long, so use "for". "Since" is for a starting point.'
  zh: '{trigger} 是一段時間，要用 for；since 後面是開始的時間。'
mistake.presentInTimeClause:
  en: After "{trigger}", use a present tense to talk about the future.
  zh: '{trigger} 後面要用現在式來說將來的事。'
mistake.stativeVerb:
  en: '"{verb}" is a state, not an action, so it does not usually take -ing.'
  zh: '{verb} 是狀態，不是動作，通常不用進行式。'
mistake.irregularForm:
  en: '"{verb}" is an irregular verb, so it does not add -ed.'
  zh: '{verb} 是不規則動詞，不是加 -ed。'
mistake.spelling:
  en: Watch the spelling when you add an ending to "{verb}".
  zh: '{verb} 加字尾時要小心拼法。'
mistake.baseAfterDo:
  en: After do, does or did, use the base form of the verb.
  zh: do、does、did 後面的動詞要用原形。
mistake.baseAfterModal:
  en: After "{trigger}", use just the base form of the verb.
  zh: '{trigger} 後面直接用動詞原形。'
mistake.baseAfterTo:
  en: After "{trigger}", use the base form of the verb.
  zh: '{trigger} 後面要用動詞原形。'
mistake.participleAfterHave:
  en: After have, has or had, use the past participle.
  zh: have、has、had 後面要用過去分詞。
mistake.ingAfterBe:
  en: For an action in progress, use a form of "be" + verb-ing. Otherwise, leave out "be".
  zh: 說正在進行的動作，要用 be 動詞 + 動詞-ing；不是正在進行，就不用 be 動詞。
mistake.participleInPassive:
  en: In the passive, "be" is followed by the past participle.
  zh: 被動句的 be 動詞後面要用過去分詞。
mistake.ingAfterWord:
  en: After "{trigger}", use verb-ing.
  zh: '{trigger} 後面要用動詞-ing。'
mistake.missingTo:
  en: Put "to" between "{trigger}" and the next verb.
  zh: '{trigger} 和後面的動詞之間要加 to。'
mistake.missingBe:
  en: The sentence needs a form of "be", like am, is, are, was or were.
  zh: 句子少了 be 動詞（am、is、are、was、were）。
mistake.missingHave:
  en: A past participle can't stand alone. It needs have or has.
  zh: 過去分詞不能單獨使用，前面要有 have 或 has。
mistake.missingDo:
  en: This question needs do, does or did before the subject.
  zh: 這個問句要在主語前面加 do、does 或 did。
mistake.extraBe:
  en: This verb does not need a form of "be" in front of it.
  zh: 這個動詞前面不用加 be 動詞。
mistake.wrongAuxiliary:
  en: This needs a different helping verb. Use "do" with a base verb, "be" with an adjective or verb-ing,
    and "have" for a perfect tense.
  zh: 這裏要換一個助動詞：動詞原形配 do，形容詞或動詞-ing 配 be，完成式配 have。
mistake.negation:
  en: To make a negative, put "not" after a helping verb, like do, does, did or is.
  zh: 否定句要把 not 放在 do、does、did、is 等助動詞後面。
mistake.questionOrder:
  en: In a question, the helping verb goes before the subject.
  zh: 問句的助動詞要放在主語前面。
mistake.thereBe:
  en: To say that something is in a place, use "there" + a form of "be", not "there have".
  zh: 說某處「有」東西，要用 there + be 動詞，不能說 there have。
mistake.articleSound:
  en: Use "an" before a vowel sound and "a" before a consonant sound. Listen to the start of "{trigger}".
  zh: 母音前面用 an，子音前面用 a。聽聽 {trigger} 的第一個音。
mistake.pluralNoun:
  en: '"{trigger}" means more than one, so the noun is plural.'
  zh: '{trigger} 表示多於一個，名詞要用複數。'
mistake.singularNoun:
  en: After "{trigger}", the noun is singular.
  zh: '{trigger} 後面的名詞要用單數。'
mistake.irregularPlural:
  en: This noun does not follow the usual -s rule.
  zh: 這個名詞不跟一般加 -s 的規則。
mistake.subjectPronoun:
  en: The one who does the action is I, he, she, we or they.
  zh: 做主語要用主格：I、he、she、we、they。
mistake.objectPronoun:
  en: After "{trigger}", use me, him, her, us or them.
  zh: '{trigger} 後面要用賓格：me、him、her、us、them。'
mistake.doubleComparative:
  en: Use -er or "more", but never both.
  zh: -er 和 more 只可以用其中一個。
mistake.veryBeforeVerb:
  en: '"Very" can''t go before a verb. Use "really", or put "very much" at the end.'
  zh: very 不能放在動詞前面。可以用 really，或者在句末加 very much。
mistake.doubleConjunction:
  en: '"{trigger}" already joins the two parts, so one joining word is enough.'
  zh: '{trigger} 已經連接了兩部分，英文只用一個連接詞。'
mistake.missingPreposition:
  en: A small word (a preposition) is needed here.
  zh: 這裏少了一個介詞。
mistake.definiteArticle:
  en: '"{trigger}" points to just one, so it needs "the".'
  zh: '{trigger} 指的是特定的那一個，所以前面要用 the。'
mistake.missingArticle:
  en: One thing that you can count needs "a" or "an".
  zh: 單數的可數名詞前面要加 a 或 an。
mistake.uncountableNoun:
  en: We don't count "{trigger}" here, so it does not take "a" or "an".
  zh: '{trigger} 在這裏是不可數名詞，前面不用加 a 或 an。'
mistake.turnOnOrOff:
  en: We "turn on" and "turn off" things that use electricity. We "open" and "close" doors and boxes.
  zh: 開關電器要說 turn on、turn off；open、close 用於門、盒子等。
mistake.extraPreposition:
  en: '"{trigger}" needs no small word (preposition) in front of it here.'
  zh: '這裏的 {trigger} 前面不用加介詞。'
