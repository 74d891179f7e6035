- id: infinitives
  question:
    en: Which verb form comes after 'to'?
    zh: to 後面的動詞用甚麼形式？
  phrasings:
    - infinitive
    - to infinitive
    - verb after to
    - want to
    - verb after want
    - past tense after to
    - add s after to
    - to 後面加 ing
    - 不定詞
    - to 後面用原形
    - add ed after to
  answer:
    en: '**To + base verb** is called the infinitive. It never adds -s or -ed: only the first verb
      shows the tense. (In "look forward to", to is a preposition and takes -ing.)'
    zh: '**to + 動詞原形**叫不定詞。它不加 -s 或 -ed，時態只由前面的動詞表示。（look forward to 的 to 是介詞，後面才用 -ing。）'
  examples:
    - She wants **to play**.
    - She wanted **to play**.
  related: [gerund-or-infinitive, base-form, preposition-ing]

- id: gerunds
  question:
    en: What is a gerund?
    zh: 甚麼是動名詞？
  phrasings:
    - gerund
    - ing as a noun
    - ing at the start of a sentence
    - gerund or present participle
    - 動名詞點用
  answer:
    en: A **gerund** is a verb-ing that works as a **noun**. It names an activity. After am, is or
      are, a verb-ing usually makes a continuous tense instead.
    zh: '**動名詞**是當作**名詞**用的動詞-ing，表示一種活動。跟在 am、is、are 後面表示正在做的，就是現在分詞。'
  examples:
    - '**Swimming** is fun.'
    - I enjoy **reading**.
  related: [gerund-or-infinitive, like-ing, preposition-ing]

- id: gerund-or-infinitive
  question:
    en: When do I use 'to' and when -ing?
    zh: 甚麼時候用 to，甚麼時候用 ing？
  phrasings:
    - to or ing
    - gerund or infinitive
    - verb after enjoy
    - enjoy
    - verb after finish
    - enjoy to or ing
    - to do or doing
    - verb after decide
    - enjoy 後面加 ing
  answer:
    en: |-
      It depends on the first verb.
      **Want, hope, need, decide, learn** take **to + verb**.
      **Enjoy, finish, keep, practise, mind** take **verb-ing**.
    zh: |-
      要看前面的動詞。
      **want、hope、need、decide、learn** 後面用 **to + 動詞**。
      **enjoy、finish、keep、practise、mind** 後面用**動詞-ing**。
  examples:
    - I want **to draw**.
    - I enjoy **drawing**.
  related: [like-ing, infinitives, gerunds]

- id: like-ing
  question:
    en: "'Like doing' or 'like to do'?"
    zh: like 後面用 ing 還是 to？
  phrasings:
    - like ing or to
    - verb after like
    - like + ing
    - like to
    - verb after love
    - like swimming or like to swim
    - like 後面加 ing
  answer:
    en: "**Both** are right after **like, love** and **hate**, and they mean almost the same. Just\
      \ don't use the base verb alone."
    zh: '**like、love、hate** 後面用 -ing 或 to **都可以**，意思差不多。只是不能直接加動詞原形。'
  examples:
    - I like **dancing**.
    - I like **to dance**.
  related: [gerund-or-infinitive, would-like, gerunds]

- id: preposition-ing
  question:
    en: Which verb form comes after a preposition?
    zh: 介詞後面的動詞用甚麼形式？
  phrasings:
    - verb after preposition
    - ing after preposition
    - look forward to
    - verb after for
    - verb after at
    - good at + ing
    - 介詞後面加 ing
  answer:
    en: After a preposition (at, in, of, for, about), use **verb-ing**. This includes the "to" in
      **look forward to**.
    zh: 介詞（at、in、of、for、about）後面要用**動詞-ing**，**look forward to** 的 to 也是介詞。
  examples:
    - Thank you for **helping** me.
    - I look forward to **seeing** you.
  related: [gerunds, verb-prepositions, infinitives]

- id: make-let
  question:
    en: Which verb form comes after 'make' and 'let'?
    zh: make 和 let 後面的動詞用甚麼形式？
  phrasings:
    - verb after let
    - verb after make
    - let me
    - causative
    - 使役動詞
  answer:
    en: After **make** or **let** + a person, use the **base form**, with no "to". After **help**,
      you may use "to" or leave it out.
    zh: '**make** 或 **let** + 某人之後，用動詞**原形**，不加 to。**help** 後面的 to 可加可不加。'
  examples:
    - Mum lets me **play**.
    - You make me **laugh**.
  related: [infinitives, lets, base-form]

- id: stop-remember
  question:
    en: "'Stop doing' or 'stop to do'?"
    zh: stop doing 和 stop to do 有甚麼分別？
  phrasings:
    - stop to or ing
    - remember to or ing
    - forget to or ing
    - stop 後面 to 定 ing
  answer:
    en: '**Stop doing** ends that action; **stop to do** pauses so you can do it. **Remember to do**
      is a job still to do; **remember doing** is a memory.'
    zh: '**stop doing** 是停止做這件事；**stop to do** 是停下來去做這件事。**remember to do** 是記得要做；**remember doing**
      是記得做過。'
  examples:
    - We stopped **talking**.
    - We stopped **to rest**.
  related: [gerund-or-infinitive, gerunds, infinitives]

- id: play-go-do
  question:
    en: Play, go or do for sports?
    zh: 說運動要用 play、go 還是 do？
  phrasings:
    - go swimming
    - go shopping
    - go + ing
    - play or go
    - play or do
    - go to swimming
    - go 後面加 ing
  answer:
    en: Use **play** for ball games and board games, **go** for most activities that end in -ing,
      and **do** for activities like judo, yoga and ballet.
    zh: 球類和棋類用 **play**；以 -ing 結尾的活動多數用 **go**；柔道、瑜伽、芭蕾舞等用 **do**。
  examples:
    - '**play** tennis'
    - '**go** swimming'
    - '**do** judo'
  related: [play-the, gerunds, make-do]

- id: phrasal-verbs
  question:
    en: What is a phrasal verb?
    zh: 甚麼是片語動詞？
  phrasings:
    - phrasal verb
    - 短語動詞
    - 動詞片語
  answer:
    en: A **phrasal verb** is a verb plus a small word like up, on or off. Together they have a
      new meaning. Only the verb changes for the tense.
    zh: '**短語動詞（片語動詞）**是動詞加上 up、on、off 等詞，合起來有新的意思。轉時態時只改動詞。'
  examples:
    - I **get up** at seven.
    - She **turned off** the light.
  related: [verb-prepositions, verbs, wear-put-on]
