- id: s-es-spelling
  tenseIds: [presentSimple]
  question:
    en: When do I add -es instead of -s?
    zh: 甚麼時候加 es，不加 s？
  phrasings:
    - s or es
    - add es
    - s es ies
    - es rule
    - verb add es
    - third person spelling
    - 加 s 定 es
    - 動詞加 es 的規則
  answer:
    en: Add **-es** when a verb ends in **s, x, z, ch** or **sh**, and to **go** and **do**, which
      end in **o**. After a consonant + y, change y to **-ies**. Other verbs just add **-s**.
    zh: 動詞以 **s、x、z、ch、sh** 結尾，還有以 **o** 結尾的 **go** 和 **do**，要加 **-es**。「子音 + y」結尾，把 y 改成 **-ies**。其他只加
      **-s**。
  examples:
    - watch → **watches**
    - go → **goes**
    - fly → **flies**
  related: [third-person-s, y-spelling, plurals]

- id: ed-spelling
  tenseIds: [pastSimple]
  question:
    en: How do I add -ed to a verb?
    zh: 動詞加 ed 有甚麼規則？
  phrasings:
    - ed rules
    - ed spelling
    - d or ed
    - ed or ied
    - past simple spelling rules
    - 過去式的規則
    - 點樣加 ed
    - ed
  answer:
    en: |-
      Most verbs add **-ed**.
      Ends in e: add **-d**.
      Consonant + y: change y to **-ied**.
      One short vowel + one consonant, in a short word: **double** the last letter (but not w, x or y).
    zh: |-
      大部分動詞加 **-ed**。
      e 結尾：只加 **-d**。
      「子音 + y」結尾：把 y 改成 **-ied**。
      單音節、「一個短母音 + 一個子音」結尾：**重複**最後的字母（w、x、y 除外）。
  examples:
    - jump → **jumped**
    - like → **liked**
    - cry → **cried**
    - clap → **clapped**
  related: [double-consonant, y-spelling, irregular-verbs]

- id: ing-spelling
  tenseIds: [presentContinuous]
  question:
    en: How do I add -ing to a verb?
    zh: 動詞加 ing 有甚麼規則？
  phrasings:
    - ing rules
    - ing spelling
    - ing form
    - present continuous spelling rules
    - 點樣加 ing
    - ing 的拼法
    - add ing
    - ing
  answer:
    en: |-
      Most verbs just add **-ing**.
      Silent e at the end: **drop the e**.
      Ends in ie: change it to **y**.
      One short vowel + one consonant, in a short word: **double** the last letter (but not w, x or y).
    zh: |-
      大部分動詞直接加 **-ing**。
      不發音的 e 結尾：**去掉 e**。
      ie 結尾：改成 **y**。
      單音節、「一個短母音 + 一個子音」結尾：**重複**最後的字母（w、x、y 除外）。
  examples:
    - read → **reading**
    - ride → **riding**
    - tie → **tying**
    - sit → **sitting**
  related: [double-consonant, drop-e, ie-ying]

- id: double-consonant
  question:
    en: When do I double the last letter?
    zh: 甚麼時候要重複最後的字母？
  phrasings:
    - double consonant
    - double letter
    - doubling rule
    - cvc rule
    - double letter before ing
    - double letter before ed
    - 雙寫字尾
    - 重複字尾
    - 幾時要 double
    - 孖字母
    - hopping or hoping
  answer:
    en: 'Double it before -ing or -ed when the verb ends in **one vowel + one consonant** and that
      last syllable is **stressed**. Never double w, x or y. In "visit" the stress is at the start,
      so the t stays single. British English also doubles a final l: travelled.'
    zh: 動詞以「**一個母音 + 一個子音**」結尾，而且**重音**在最後的音節，加 -ing 或 -ed 前就要重複最後的字母。w、x、y 不用重複。visit 的重音在前面，所以不用重複。英式拼法還會重複結尾的 l：travelled。
  examples:
    - hop → **hopping**
    - forget → **forgetting**
    - visit → **visiting**
  related: [ing-spelling, ed-spelling, vowels]

- id: drop-e
  question:
    en: When do I drop the e?
    zh: 甚麼時候要去掉 e？
  phrasings:
    - drop e
    - silent e
    - remove e before ing
    - keep e add ing
    - verb ends in e
    - 去 e 加 ing
    - e 結尾加 ing
  answer:
    en: Drop a **silent e** before **-ing**. Keep it when the verb ends in **ee**, and in "being".
    zh: 動詞以**不發音的 e** 結尾，加 **-ing** 前要去掉 e。以 **ee** 結尾的動詞和 be 就不用去掉。
  examples:
    - dance → **dancing**
    - see → **seeing**
  related: [ing-spelling, ie-ying, double-consonant]

- id: y-spelling
  question:
    en: When does y change to i?
    zh: 甚麼時候要把 y 變成 i？
  phrasings:
    - y to i
    - ies
    - ied
    - verb ends in y
    - y to ies
    - y to ied
    - y rule
    - 去 y 加 ies
    - y 結尾
    - 去 y 加 ied
    - does y change
    - y
  answer:
    en: 'Look at the letter before the **y**. A **consonant**: change y to **i** and add -es or
      -ed. A **vowel**: keep the y. (Say, pay and lay are special: said, paid, laid.) Always keep
      the y before -ing.'
    zh: 看看 **y** 前面的字母。是**子音**：把 y 變成 **i**，再加 -es 或 -ed。是**母音**：保留 y。（say、pay、lay 是例外：said、paid、laid。）加 -ing 時一定保留 y。
  examples:
    - carry → **carries, carried, carrying**
    - play → **plays, played, playing**
  related: [s-es-spelling, ed-spelling, vowels]

- id: ie-ying
  question:
    en: How do I add -ing to a verb that ends in ie?
    zh: ie 結尾的動詞怎樣加 ing？
  phrasings:
    - ie to y
    - ying
    - ie add ing
    - ie 變 y
  answer:
    en: Change **ie** to **y**, then add **-ing**.
    zh: 先把 **ie** 改成 **y**，再加 **-ing**。
  examples:
    - lie → **lying**
    - tie → **tying**
  related: [ing-spelling, drop-e, y-spelling]

- id: irregular-verbs
  tenseIds: [pastSimple]
  question:
    en: What are irregular verbs?
    zh: 甚麼是不規則動詞？
  phrasings:
    - irregular verbs
    - regular verbs
    - regular or irregular
    - list of irregular verbs
    - verbs that do not add ed
    - irregular past tense
    - 規則動詞
    - 不規則動詞有哪些
    - 點解有啲動詞唔加 ed
    - all verbs add ed
  answer:
    en: '**Regular** verbs add -ed for the past. **Irregular** verbs change in their own way, so we
      learn them by heart. Send me any verb and I will show you its forms!'
    zh: '**規則動詞**的過去式加 -ed；**不規則動詞**有自己的變法，要記熟。給我任何一個動詞，我都可以告訴你它怎樣變！'
  examples:
    - go → **went → gone**
    - see → **saw → seen**
    - take → **took → taken**
  related: [remember-irregular, unchanged-verbs, past-participle]

- id: remember-irregular
  tenseIds: [pastSimple]
  question:
    en: How can I remember irregular verbs?
    zh: 怎樣記住不規則動詞？
  phrasings:
    - remember irregular verbs
    - memorise verbs
    - remember past tense
    - learn verb table
    - 點背不規則動詞
    - 背動詞三態的方法
    - 記唔到過去式
  answer:
    en: Learn them in **families** that sound alike, and say them out loud like a chant. Five a day
      is plenty!
    zh: 把讀音相似的動詞分成**一組組**，像唸兒歌一樣大聲讀。每天記五個就很好了！
  examples:
    - sing, sang, sung / ring, rang, rung
    - buy, bought / bring, brought
    - grow, grew, grown / know, knew, known
  related: [irregular-verbs, unchanged-verbs, past-vs-participle]

- id: unchanged-verbs
  tenseIds: [pastSimple]
  question:
    en: Which verbs stay the same in the past?
    zh: 哪些動詞的過去式不用變？
  phrasings:
    - verbs that do not change
    - same past tense verbs
    - verbs same in all three forms
    - 三態同形
    - 過去式同原形一樣的動詞
    - verbs don't change past
    - 過去式不變的動詞
  answer:
    en: 'These verbs look the same in the base form, past and past participle: **put, cut, hit, let,
      shut, hurt, cost, set**. **Read** looks the same too, but its past sounds like "red".'
    zh: 這些動詞的原形、過去式和過去分詞都一樣：**put、cut、hit、let、shut、hurt、cost、set**。**read** 的寫法也不變，但過去式讀作 red。
  examples:
    - I **put** it on your desk yesterday.
  related: [irregular-verbs, remember-irregular, past-simple]

- id: past-participle
  tenseIds: [presentPerfect]
  question:
    en: What is a past participle?
    zh: 甚麼是過去分詞？
  phrasings:
    - past participle
    - participle
    - v3
    - pp
    - third form
    - 過去分詞幾時用
  answer:
    en: "The **past participle** is a verb's third form: eat, ate, **eaten**. Use it after **have,\
      \ has** or **had**, and in the passive. For regular verbs it ends in -ed."
    zh: '**過去分詞**（past participle，p.p.）是動詞的第三個形式：eat、ate、**eaten**。用在 **have、has、had** 後面，也用於被動句。規則動詞的過去分詞加
      -ed。'
  examples:
    - I have **written** a story.
    - She has **washed** her hands.
  related: [past-vs-participle, present-perfect, irregular-verbs]

- id: present-participle
  tenseIds: [presentContinuous]
  question:
    en: What is a present participle?
    zh: 甚麼是現在分詞？
  phrasings:
    - present participle
    - present participle or past participle
    - 現在分詞幾時用
  answer:
    en: The **present participle** is the **-ing** form of a verb. It comes after a form of "be" in
      the continuous tenses. The past participle (eaten, played) comes after "have".
    zh: '**現在分詞**就是動詞的 **-ing** 形式，跟在 be 動詞後面組成進行式。過去分詞（eaten、played）就跟在 have 後面。'
  examples:
    - The baby is **sleeping**.
  related: [ing-spelling, gerunds, continuous-family]

- id: base-form
  question:
    en: What is the base form of a verb?
    zh: 甚麼是動詞原形？
  phrasings:
    - base form
    - base verb
    - bare infinitive
    - root verb
    - v1
    - 幾時用原形
    - 原形動詞
  answer:
    en: The **base form** is the plain verb, as in a dictionary, with no -s, -ed or -ing. Use it after
      **do, does, did, will, can** and **to**.
    zh: '**動詞原形**就是字典裏的樣子，沒有加 -s、-ed 或 -ing。用在 **do、does、did、will、can、to** 後面。'
  examples:
    - I can **swim**.
    - Did you **swim**?
  related: [modal-base-verb, did-base-verb, infinitives]

- id: verb-forms
  question:
    en: What are the three forms of a verb?
    zh: 甚麼是動詞三態？
  phrasings:
    - three forms
    - v1 v2 v3
    - verb table
    - 動詞三式
    - 動詞變化
  answer:
    en: They are the **base form**, the **past** and the **past participle**. Send me a verb and I
      will show you all three!
    zh: 動詞三態是**原形**、**過去式**和**過去分詞**。給我一個動詞，我就告訴你它的三態！
  examples:
    - drink → **drank → drunk**
    - walk → **walked → walked**
  related: [base-form, past-participle, irregular-verbs]

- id: ed-sounds
  tenseIds: [pastSimple]
  question:
    en: How do I say the -ed ending?
    zh: ed 要怎樣發音？
  phrasings:
    - pronounce ed
    - ed sound
    - ed pronunciation
    - ed 點讀
    - ed 怎麼唸
  answer:
    en: |-
      It has three sounds.
      After t or d, say **"id"**.
      After the sounds p, k, f, s, sh and ch, say **"t"**.
      After other sounds, say **"d"**.
    zh: |-
      -ed 有三種讀音：
      在 t、d 音後面讀 **id**。
      在 p、k、f、s、sh、ch 音後面讀 **t**。
      在其他音後面讀 **d**。
  examples:
    - wanted ("id")
    - jumped ("t")
    - played ("d")
  related: [ed-spelling, past-simple, syllables]

- id: british-american
  tenseIds: [pastSimple]
  question:
    en: Why do some verbs have two spellings?
    zh: 為甚麼有些動詞有兩種拼法？
  phrasings:
    - british or american
    - british spelling
    - american spelling
    - two past forms
    - colour or color
    - 英式美式
  answer:
    en: British and American English spell a few words differently, and **both are right**. Pick the
      one your school uses and keep to it.
    zh: 有些字的英式和美式拼法不同，**兩種都對**。跟着學校教的那一種，前後一致就可以了。
  examples:
    - 'British: **learnt, travelled, colour**'
    - 'American: **learned, traveled, color**'
  related: [irregular-verbs, double-consonant, ed-spelling]

- id: vowels
  question:
    en: What are vowels and consonants?
    zh: 甚麼是母音和子音？
  phrasings:
    - vowels
    - consonants
    - vowel letters
    - 元音
    - 輔音
    - 響音有邊幾個
  answer:
    en: The five **vowel** letters are **a, e, i, o, u**. The other 21 letters are **consonants**.
      Sometimes y sounds like a vowel, as in "sky".
    zh: 五個**母音**（元音）字母是 **a、e、i、o、u**，其餘 21 個是**子音**（輔音）字母。y 有時也發母音，例如 sky。
  examples:
    - c**a**t, p**e**n, p**i**g, d**o**g, b**u**s
  related: [a-an, double-consonant, syllables]

- id: syllables
  question:
    en: What is a syllable?
    zh: 甚麼是音節？
  phrasings:
    - syllable
    - count syllables
    - stress
    - stressed syllable
    - 重音
    - 點數音節
  answer:
    en: A **syllable** is one beat in a word. Clap as you say the word to count them! The beat you
      say most strongly is the **stressed** one.
    zh: '**音節**是一個字裏的一拍。一邊讀一邊拍手，就數得出來！讀得最重的那一拍叫**重音**。'
  examples:
    - cat (1)
    - '**rab**-bit (2)'
    - ba-**na**-na (3)
  related: [vowels, comparatives, double-consonant]

- id: contractions
  question:
    en: What are short forms like 'I'm' and 'don't'?
    zh: 甚麼是縮寫？
  phrasings:
    - contractions
    - short forms
    - "'ll"
    - "'ve"
    - "'re"
    - "'m"
    - n't
    - i'm
    - i've
    - i'll
    - can't
    - 縮寫點寫
  answer:
    en: |-
      A **short form** (contraction) joins two words. The apostrophe stands for the missing letters:
      **'m** = am, **'re** = are, **'ve** = have, **'ll** = will, **n't** = not
    zh: |-
      **縮寫**（contraction）把兩個字合起來，撇號代表省去的字母：
      **'m** = am，**'re** = are，**'ve** = have，**'ll** = will，**n't** = not
  examples:
    - I am → **I'm**
    - we have → **we've**
    - cannot → **can't**
  related: [apostrophe-s-verb, apostrophe-d, wont]

- id: apostrophe-s-verb
  question:
    en: Does 's mean 'is' or 'has'?
    zh: "'s 是 is 還是 has？"
  phrasings:
    - "'s"
    - he's
    - she's
    - he's is or has
    - "'s 係咩意思"
  answer:
    en: The short form 's can be is or has. Before verb-ing, an adjective or a noun, **'s** is usually
      **is**. Before a past participle like "been" or "got", it is usually **has**. After a name
      it can also show who owns something.
    zh: 縮寫 's 可以是 is，也可以是 has。後面是動詞-ing、形容詞或名詞時，**'s** 通常是 **is**。後面是 been、got 等過去分詞時，通常是 **has**。在名字後面也可以表示「……的」。
  examples:
    - She**'s** running. (is)
    - She**'s** finished her lunch. (has)
  related: [contractions, possessive-s, its-its]

- id: apostrophe-d
  question:
    en: Does 'd mean 'had' or 'would'?
    zh: "'d 是 had 還是 would？"
  phrasings:
    - "'d"
    - i'd
    - he'd
    - she'd
    - we'd
    - they'd
    - "'d 係咩意思"
  answer:
    en: Look at the next verb. Before a **past participle**, **'d** is **had**. Before a **base verb**,
      it is **would**. (In "you'd better", it is had.)
    zh: 看看後面的動詞：是**過去分詞**，**'d** 就是 **had**；是**動詞原形**，就是 **would**。（you'd better 的 'd 是 had。）
  examples:
    - I**'d** eaten. (had)
    - I**'d** like some tea. (would)
  related: [contractions, past-perfect, would]
