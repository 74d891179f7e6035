correct:
  en: The verbs look right to me!
  zh: 我看這句的動詞用得對！
verified.subject:
  en: The verb **{group}** matches the subject "{subject}".
  zh: "**{group}** 和主語 **{subject}** 配合得對。"
verified.time:
  en: It also fits "{time}".
  zh: 它和 {time} 也配合。
checkScope:
  en: I check verbs and some common mistakes, but not meaning, word choice or punctuation.
  zh: 我只檢查動詞和一些常見錯誤，沒有檢查意思、用詞和標點。
incorrect:
  en: Good try! Let's fix it.
  zh: 差一點！我們來改一改。
fixFirst:
  en: First, a little fix.
  zh: 先改一個小地方。
alternative.correct:
  en: The verb in "**{sentence}**" looks right.
  zh: 「**{sentence}**」的動詞用得對。
alternative.incorrect:
  en: '"{sentence}" is not quite right.'
  zh: 「{sentence}」不太對。
mistake:
  en: "{change}. {reason}"
  zh: "{change}。{reason}"
replacement:
  en: Change "{wrong}" to **{right}**
  zh: 把 {wrong} 改成 **{right}**
deletion:
  en: Take out "{wrong}"
  zh: 刪去 {wrong}
partlyChecked:
  en: I couldn't check the rest, so ask your teacher to look too.
  zh: 其餘部分我未能檢查，可以再請老師看看。
checkUnsure:
  en: I can't tell if that one is right, and I don't want to guess. Check the spelling, try one short, complete sentence, or ask your teacher.
  zh: 這句我不能肯定對不對，我不想亂猜。可以檢查一下拼法、試試一句較短的完整句子，或者問問老師。

rewritten:
  en: Here it is!
  zh: 可以這樣寫：
rewrite.tense:
  en: In the {tense}, "{source}" becomes **{target}**.
  zh: 改成 {tense}，{source} 要變成 **{target}**。
rewrite.sameTense:
  en: It was already in the {tense}.
  zh: 這句本來就是 {tense}。
rewrite.negative:
  en: Put **not** after the first helping verb, or after am, is, are, was or were.
  zh: 把 **not** 放在第一個助動詞或 be 動詞後面。
rewrite.negativeWithDo:
  en: Add **{auxiliary} not**, and use the base verb **{verb}**.
  zh: 加上 **{auxiliary} not**，動詞用原形 **{verb}**。
rewrite.question:
  en: Move the first helping verb, or am, is, are, was or were, in front of the subject.
  zh: 把第一個助動詞或 be 動詞搬到主語前面。
rewrite.questionWithDo:
  en: Put **{auxiliary}** in front of the subject, and use the base verb **{verb}**.
  zh: 在主語前面加 **{auxiliary}**，動詞用原形 **{verb}**。
rewrite.statement:
  en: In a positive sentence, the subject comes first and there is no "not".
  zh: 肯定句的主語放在動詞前面，不用 not。
rewrite.removedTime:
  en: I left out "{time}", because it does not fit the new tense.
  zh: "{time} 和新的時態不配合，所以我把它拿走了。"
rewrite.alsoFixed:
  en: I also fixed the first sentence.
  zh: 我也改正了原句。
rewriteUnsupported:
  en: I can't make that change for you yet, but here is how it works.
  zh: 這種改寫我還未學會，不過可以告訴你方法。
rewriteUnsure:
  en: I can't change that one safely, and I don't want to teach you something wrong. Try a shorter sentence with one verb.
  zh: 這句我沒有把握改得對，不想教錯你。試試只有一個動詞的短句吧。

blankFilled:
  en: Here is the answer that a worksheet usually expects.
  zh: 這類題目通常這樣填：
blankAmbiguous:
  en: More than one answer can fit, so check which tense your worksheet asks for. Here is one way.
  zh: 這題不只一個答案，看看題目要求用哪個時態。這是其中一種寫法：
blank.timeExpression:
  en: The clue is **{trigger}**, which points to the {tense}.
  zh: 線索是 **{trigger}**，它通常配 {tense}。
blank.otherClause:
  en: The other part of the sentence has **{trigger}**, so this part usually takes the {tense}.
  zh: 句子的另一部分有 **{trigger}**，所以這部分通常用 {tense}。
blank.timeClause:
  en: After **{trigger}**, we use the {tense} here, not "will".
  zh: "**{trigger}** 後面不用 will，這裏要用 {tense}。"
blank.afterWord:
  en: The clue is **{trigger}**. After it, the verb takes the form **{answer}**.
  zh: 線索是 **{trigger}**，它後面的動詞要用 **{answer}** 這個形式。
blank.requestedTense:
  en: The question asks for the {tense}.
  zh: 題目要求用 {tense}。
blank.onlyOption:
  en: Of the choices, only **{answer}** fits the rest of the sentence.
  zh: 這些選項中，只有 **{answer}** 能配合句子的其他部分。
blank.generalTruth:
  en: This is a fact that is always true, so use the {tense}.
  zh: 這是不會改變的事實，所以用 {tense}。
blank.imperative:
  en: This sentence tells someone what to do, so use the base verb.
  zh: 這是叫人做事的祈使句，所以用動詞原形。
blank.subject:
  en: The subject is "{subject}", so write **{answer}**.
  zh: 主語是 {subject}，所以填 **{answer}**。
blank.alsoPossible:
  en: "**{answer}** is possible too."
  zh: 也可以填 **{answer}**。
blank.choice:
  en: "**{answer}**: for {use}"
  zh: "**{answer}**：說{use}"
blankUnsure:
  en: |-
    I can't work out that blank, and I don't want to guess. I'm best at verb blanks, with the verb in brackets, like this:
    > They ___ (play) football yesterday.
  zh: |-
    這題我想不出來，不想亂猜。我最擅長動詞填充題，請把動詞寫在括號裏，像這樣：
    > They ___ (play) football yesterday.

tenseForms:
  en: |-
    Here is the {tense} as a statement, a negative and a question.
  zh: |-
    這是 {tense}的肯定句、否定句和問句：
exampleSentences:
  en: Here is **{word}** in a sentence. Now try making your own, and I can check it!
  zh: 這是 **{word}** 的例句。試試自己造一句，我可以幫你檢查！

agreement.singular:
  en: |-
    Use **{auxiliary}**. "{subject}" counts as **singular**, like he, she or it.
    > {example}
  zh: |-
    用 **{auxiliary}**。{subject} 當作**單數**，和 he、she、it 一樣。
    > {example}
agreement.plural:
  en: |-
    Use **{auxiliary}**. "{subject}" counts as **plural**, like they.
    > {example}
  zh: |-
    用 **{auxiliary}**。{subject} 當作**複數**，和 they 一樣。
    > {example}
