tenseName:
  en: It is in the {tense}.
  zh: 這句是 {tense}。
probableTenseName:
  en: It looks like the {tense}, but I couldn't follow every word, so check with your teacher.
  zh: 看來是 {tense}，不過我未能看懂每一個字，最好再問問老師。
tenseUnsure:
  en: I couldn't follow every word, so I can't be sure of the tense. Check the spelling, or try a shorter sentence.
  zh: 我未能看懂每一個字，所以不能肯定是甚麼時態。可以檢查一下拼法，或者試試較短的句子。
tenseClue:
  en: 'Look at **{group}**. The pattern is: {pattern}.'
  zh: 看看 **{group}**，它的句式是：{pattern}。
tenseUse:
  en: We mostly use this tense for {use}.
  zh: 這個時態多數用來說{use}。
tenseSummary:
  en: The {tense} is for {use}. Make it with {pattern}.
  zh: "{tense}用來說{use}。句式是：{pattern}。"
otherGroup:
  en: "**{group}** is in the {tense}."
  zh: "**{group}** 是 {tense}。"
beGroup.present:
  en: 'Look at **{group}**: the only verb is a present form of "be".'
  zh: 看看 **{group}**：動詞只有 be 動詞的現在式。
beGroup.past:
  en: 'Look at **{group}**: the only verb is a past form of "be".'
  zh: 看看 **{group}**：動詞只有 be 動詞的過去式。
doGroup.present:
  en: "Look at **{group}**: do or does + base verb shows the present."
  zh: 看看 **{group}**：do 或 does + 動詞原形表示現在式。
doGroup.past:
  en: "Look at **{group}**: did + base verb shows the past."
  zh: 看看 **{group}**：did + 動詞原形表示過去式。
passiveGroup:
  en: "**{group}** is also **passive** (be + past participle). The first part shows the tense."
  zh: "**{group}** 也是**被動句**（be + 過去分詞），時態要看前面的部分。"
goingToGroup.present:
  en: It uses **be going to + verb**, which talks about the **future**. Many books call it the "going to" future, although its form is the {tense}.
  zh: 這句用了 **be going to + 動詞**，說的是**將來**的事。很多課本把它當作將來式的一種，雖然它的形式是 {tense}。
goingToGroup.past:
  en: It uses **was / were going to + verb**, which tells what someone planned or expected **in the past**. Its form is the {tense}.
  zh: 這句用了 **was / were going to + 動詞**，說的是**過去**打算做或預料會發生的事。它的形式是 {tense}。
modalGroup:
  en: "**{group}** uses the modal verb **{modal}**, so it is not one of the twelve tenses. A modal tells what is possible, allowed, needed or imagined."
  zh: "**{group}** 用了情態動詞 **{modal}**，所以不屬於十二種時態。情態動詞表示可能、可以、必須或假設。"
imperativeGroup:
  en: "**{group}** has no subject, so this looks like an **imperative**: it tells someone what to do, with the base verb."
  zh: "**{group}** 前面沒有主語，看來是**祈使句**：用動詞原形叫人做事。"

pattern.presentSimple:
  en: the base verb, with -s for he, she or it
  zh: 動詞原形（he、she、it 要加 -s）
use.presentSimple:
  en: habits, facts and things that are true now
  zh: 習慣、事實和現在的情況
pattern.presentContinuous:
  en: am / is / are + verb-ing
  zh: am / is / are + 動詞-ing
use.presentContinuous:
  en: something happening now
  zh: 現在正在發生的事
pattern.pastSimple:
  en: the past form of the verb (-ed, or irregular)
  zh: 動詞的過去式（加 -ed，或者不規則變化）
use.pastSimple:
  en: something that finished in the past
  zh: 過去已經結束的事
pattern.futureSimple:
  en: will + base verb
  zh: will + 動詞原形
use.futureSimple:
  en: something that has not happened yet
  zh: 將來才發生的事
pattern.pastContinuous:
  en: was / were + verb-ing
  zh: was / were + 動詞-ing
use.pastContinuous:
  en: something going on at a moment in the past
  zh: 過去某一刻正在發生的事
pattern.presentPerfect:
  en: have / has + past participle
  zh: have / has + 過去分詞
use.presentPerfect:
  en: something that happened before now and still matters
  zh: 以前發生、但和現在有關的事
pattern.presentPerfectContinuous:
  en: have / has been + verb-ing
  zh: have / has been + 動詞-ing
use.presentPerfectContinuous:
  en: something that has been going on up to now
  zh: 從以前一直持續到現在的事
pattern.pastPerfect:
  en: had + past participle
  zh: had + 過去分詞
use.pastPerfect:
  en: something that happened before another past time
  zh: 比過去某個時間更早發生的事
pattern.futureContinuous:
  en: will be + verb-ing
  zh: will be + 動詞-ing
use.futureContinuous:
  en: something going on at a moment in the future
  zh: 將來某一刻正在發生的事
pattern.futurePerfect:
  en: will have + past participle
  zh: will have + 過去分詞
use.futurePerfect:
  en: something finished before a future time
  zh: 在將來某個時間之前完成的事
pattern.pastPerfectContinuous:
  en: had been + verb-ing
  zh: had been + 動詞-ing
use.pastPerfectContinuous:
  en: something that went on for a while before a past time
  zh: 在過去某個時間之前一直持續的事
pattern.futurePerfectContinuous:
  en: will have been + verb-ing
  zh: will have been + 動詞-ing
use.futurePerfectContinuous:
  en: how long something will have gone on by a future time
  zh: 到將來某個時間已經持續了多久的事
