form.past:
  en: The past tense of **{verb}** is **{form}**.
  zh: "**{verb}** 的過去式是 **{form}**。"
form.pastParticiple:
  en: The past participle of **{verb}** is **{form}**. Use it after have, has or had.
  zh: "**{verb}** 的過去分詞是 **{form}**，用在 have、has、had 後面。"
form.presentParticiple:
  en: The -ing form of **{verb}** is **{form}**.
  zh: "**{verb}** 的 -ing 形式是 **{form}**。"
form.thirdPerson:
  en: After he, she or it, **{verb}** becomes **{form}**.
  zh: 主語是 he、she、it 時，**{verb}** 要變成 **{form}**。
form.all:
  en: |-
    Past tense: **{past}**
    Past participle, after have, has or had: **{pastParticiple}**
    With he, she or it: **{thirdPerson}**
    With -ing: **{presentParticiple}**
  zh: |-
    過去式：**{past}**
    過去分詞（用在 have、has、had 後面）：**{pastParticiple}**
    配 he、she、it：**{thirdPerson}**
    加 -ing：**{presentParticiple}**
regularVerb:
  en: The verb **{verb}** is regular.
  zh: "**{verb}** 是規則動詞。"
irregularVerb:
  en: The verb **{verb}** is irregular, so learn its forms by heart.
  zh: "**{verb}** 是不規則動詞，要把它的變化記熟。"
formOf:
  en: '"{word}" is a form of the verb **{verb}**.'
  zh: "{word} 是動詞 **{verb}** 的其中一個形式。"
alsoFormOf:
  en: '"{word}" can be a form of **{verb}**. It is also a verb of its own:'
  zh: "{word} 可以是 **{verb}** 的其中一個形式；它本身也是另一個動詞："
misspeltForm:
  en: Good try, but we don't write "{word}".
  zh: 差一點！我們不會寫成 {word}。
unknownVerb:
  en: I don't know that word as a verb, so I don't want to guess. Check the spelling and ask me again!
  zh: 我認識的動詞裏沒有這個字，我不想亂猜。檢查一下拼法，再問我一次吧！

spelling.addSuffix:
  en: Just add **-{suffix}**. Nothing else changes.
  zh: 直接加 **-{suffix}** 就可以，其他不用變。
spelling.unstressed:
  en: Just add **-{suffix}**. We don't say the last part strongly, so the **{ending}** is not doubled.
  zh: 直接加 **-{suffix}**。最後的音節不是重音，所以不用重複 **{ending}**。
spelling.addEs:
  en: It ends in **{ending}**, so add **-es**.
  zh: 它以 **{ending}** 結尾，所以要加 **-es**。
spelling.addD:
  en: It already ends in e, so just add **-d**.
  zh: 它本來就以 e 結尾，所以只加 **-d**。
spelling.yToI:
  en: It ends in a consonant + y, so change the **y** to **i** and add **-{suffix}**.
  zh: 它以「子音 + y」結尾，所以要把 **y** 改成 **i**，再加 **-{suffix}**。
spelling.dropE:
  en: Drop the silent **e**, then add **-ing**.
  zh: 先去掉不發音的 **e**，再加 **-ing**。
spelling.keepE:
  en: This verb keeps its **e** before **-ing**.
  zh: 這個動詞加 **-ing** 時要保留 **e**。
spelling.ieToY:
  en: Change **ie** to **y**, then add **-ing**.
  zh: 先把 **ie** 改成 **y**，再加 **-ing**。
spelling.doubleConsonant:
  en: It ends in one vowel + one consonant, and we say that part strongly, so **double the {ending}** and add **-{suffix}**.
  zh: 它以「一個母音 + 一個子音」結尾，而且這個音節要重讀，所以要**重複 {ending}**，再加 **-{suffix}**。
spelling.doubleLBritish:
  en: British English doubles the **l** before **-{suffix}**. American English does not. Both are right.
  zh: 英式拼法加 **-{suffix}** 前要重複 **l**，美式不用。兩種都對。
spelling.addK:
  en: It ends in c, so add a **k** before **-{suffix}** to keep the hard sound.
  zh: 它以 c 結尾，加 **-{suffix}** 前要先加 **k**，讀音才不會變。
spelling.irregular:
  en: It is **irregular**, so learn it by heart.
  zh: 這是**不規則**變化，要記熟。
spelling.unchanged:
  en: It is **irregular**, and this form looks just like the base verb.
  zh: 這是**不規則**動詞，這個形式和原形寫法一樣。

verbRemark.be:
  en: Use **was** with I, he, she and it, and **were** with you, we and they.
  zh: I、he、she、it 用 **was**；you、we、they 用 **were**。
verbRemark.lie:
  en: "It has two meanings. Rest flat: lie, **lay, lain**. Say something untrue: lie, **lied, lied**."
  zh: 它有兩個意思。躺：lie、**lay、lain**；說謊：lie、**lied、lied**。
verbRemark.shine:
  en: The sun **shone**. "Shined" is for polishing things, like shoes.
  zh: 發光用 **shone**；擦亮（例如鞋子）才用 shined。
verbRemark.weave:
  en: Use **wove, woven** for making cloth, and "weaved" for moving in and out.
  zh: 編織用 **wove、woven**；左穿右插才用 weaved。
verbRemark.bear:
  en: '**Born** is only for birth, as in "I was born in May".'
  zh: "**born** 只用來說出生，例如 I was born in May。"
verbRemark.get:
  en: '"Gotten" is American English.'
  zh: gotten 是美式用法。
verbRemark.read:
  en: In the past, say it like "red".
  zh: 過去式和過去分詞都讀作 red。

plural:
  en: |-
    The plural of **{word}** is **{plural}**.
    {rule}
    > one {word}, two {plural}
  zh: |-
    **{word}** 的複數是 **{plural}**。
    {rule}
    > one {word}, two {plural}
plural.ves:
  en: Change the **f** or **fe** to **-ves**.
  zh: 把 **f** 或 **fe** 改成 **-ves**。
plural.unchanged:
  en: It stays the same for one or many.
  zh: 它的單數和複數一樣。
uncountableNoun:
  en: |-
    **{word}** is usually **uncountable**, so it takes no -s and no "a". Use it with "some" or "a lot of".
    > a lot of {word}
  zh: |-
    **{word}** 通常是**不可數**名詞，不加 -s，也不加 a。可以配 some 或 a lot of。
    > a lot of {word}
alsoUncountable:
  en: Be careful! This word is often **uncountable** too, with no -s, as in "a lot of {word}".
  zh: 小心！這個字也常常當作**不可數**名詞，不加 -s，例如 a lot of {word}。
article.a:
  en: |-
    Use **a**, because "{word}" starts with a **consonant** sound. It is the sound that counts, not the letter.
    > **a** {word}
  zh: |-
    用 **a**，因為 {word} 的第一個音是**子音**（輔音）。要看發音，不是看字母。
    > **a** {word}
article.an:
  en: |-
    Use **an**, because "{word}" starts with a **vowel** sound. It is the sound that counts, not the letter.
    > **an** {word}
  zh: |-
    用 **an**，因為 {word} 的第一個音是**母音**（元音）。要看發音，不是看字母。
    > **an** {word}
degrees:
  en: |-
    To compare two things, say **{comparative}**. For the top one of all, say **the {superlative}**.
    {rule}
    > {word} → {comparative} → the {superlative}
  zh: |-
    **{word}** 的比較級是 **{comparative}**，最高級是 **the {superlative}**。
    {rule}
    > {word} → {comparative} → the {superlative}
degrees.short:
  en: It is a short word, so it takes **-er** and **-est**, not "more" and "most".
  zh: 它是短的形容詞，所以加 **-er** 和 **-est**，不用 more 和 most。
degrees.long:
  en: This word takes **more** and **most**, not -er and -est.
  zh: 這個字要用 **more** 和 **most**，不加 -er 和 -est。
