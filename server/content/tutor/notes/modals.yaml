- id: modals
  question:
    en: What are modal verbs?
    zh: 甚麼是情態動詞？
  phrasings:
    - modal verbs
    - modals
    - 情態助動詞
    - is will a verb
    - is can a verb
  answer:
    en: '**Modal verbs** are helping verbs like **can, could, may, might, must, should, will** and
      **would**. They never add -s, and the next verb is the base form.'
    zh: '**情態動詞**是 **can、could、may、might、must、should、will、would** 這些助動詞。它們不加 -s，後面的動詞用原形。'
  examples:
    - She **can swim**.
    - You **should rest**.
  related: [modal-base-verb, can-could, must-have-to]

- id: modal-base-verb
  question:
    en: Which verb form comes after 'can'?
    zh: can 後面的動詞用甚麼形式？
  phrasings:
    - verb after can
    - verb after should
    - verb after must
    - verb after could
    - verb after may
    - verb after modal
    - add s after can
    - add s after should
    - add s after must
    - can + ing
    - to after can
    - to after must
    - can 後面加唔加 s
    - must 後面用原形
    - add ed after can
    - add ing after can
    - add ed after should
    - add ed after must
    - after should
    - after must
    - after can
  answer:
    en: 'After **can, could, should, must, may** and **might**, use the **base form**: no -s, no -ing
      and no "to".'
    zh: '**can、could、should、must、may、might** 後面用動詞**原形**：不用加 -s、-ing，也不用加 to。'
  examples:
    - He **can dance**.
    - She **should go** to bed.
  related: [modals, can-could, base-form]

- id: can-could
  question:
    en: Can or could?
    zh: can 和 could 有甚麼分別？
  phrasings:
    - can
    - could
    - past tense of can
    - can 同 could 點分
    - can 的過去式
  answer:
    en: '**Can** says what you are able to do now. **Could** is its past form. "Could you…?" is also
      a polite way to ask.'
    zh: '**can** 是現在「能夠、會」；**could** 是它的過去式。Could you…? 也是比較有禮貌的問法。'
  examples:
    - I **can** swim now.
    - I **could** walk when I was one.
  related: [modal-base-verb, can-may, able-to]

- id: can-may
  question:
    en: Can or may?
    zh: can 和 may 有甚麼分別？
  phrasings:
    - may i or can i
    - may i
    - asking permission
    - can 同 may 點分
  answer:
    en: Both can ask for permission. **May I…?** is more polite and formal. Only **can** tells what
      you are able to do.
    zh: 兩個都可以用來請求准許，**May I…?** 更有禮貌、更正式。說「有能力做」就只用 **can**。
  examples:
    - '**May I** come in?'
    - I **can** ride a bike.
  related: [can-could, may-might, modals]

- id: may-might
  question:
    en: May or might?
    zh: may 和 might 有甚麼分別？
  phrasings:
    - may
    - might
    - past tense of may
    - may 同 might 點分
  answer:
    en: Both mean that something is **possible**. **Might** sounds a little less sure. It is also
      the past of "may" when you report what someone said.
    zh: 兩個都是「**可能**」，**might** 的把握少一點。轉述別人的話時，might 也是 may 的過去式。
  examples:
    - It **may** rain later.
    - I **might** go, but I'm not sure.
  related: [can-may, modals, maybe]

- id: able-to
  question:
    en: How do I use 'be able to'?
    zh: be able to 怎樣用？
  phrasings:
    - able to
    - will can
    - future of can
    - can or able to
    - can 的將來式
    - will and can together
  answer:
    en: "**Be able to** means the same as **can**. Two modals can't go together, so for the future\
      \ say **will be able to**."
    zh: '**be able to** 和 **can** 意思一樣。will 和 can 不能連用，說將來要用 **will be able to**。'
  examples:
    - Soon I **will be able to** swim.
  related: [can-could, will-base-verb, modals]

- id: must-have-to
  question:
    en: Must or have to?
    zh: must 和 have to 有甚麼分別？
  phrasings:
    - must
    - have to
    - has to
    - had to
    - past tense of must
    - must 同 have to 點分
    - must 的過去式
  answer:
    en: Both mean that something is needed. **Must** is often the speaker's own idea, and **have to**
      is often someone else's rule. For the past, use **had to**.
    zh: 兩個都是「必須」。**must** 多數是說話的人認為必要，**have to** 多數是外來的規定。說過去的事用 **had to**。
  examples:
    - I **must** tidy my room.
    - We **have to** wear a uniform.
  related: [should, mustnt, modal-base-verb]

- id: mustnt
  question:
    en: "'Mustn't' or 'don't have to'?"
    zh: mustn't 和 don't have to 有甚麼分別？
  phrasings:
    - mustn't
    - must not
    - don't have to
    - needn't
  answer:
    en: "**Mustn't** means it is **not allowed**. **Don't have to** and **needn't** mean it is **not\
      \ needed**, but you may if you like."
    zh: "**mustn't** 是「**不准**」。**don't have to** 和 **needn't** 是「**不必**」，想做也可以。"
  examples:
    - You **mustn't** eat on the MTR.
    - You **don't have to** get up early on Sunday.
  related: [must-have-to, should, negatives]

- id: should
  question:
    en: When do I use 'should'?
    zh: 甚麼時候用 should？
  phrasings:
    - should
    - shouldn't
    - should or must
    - ought to
    - should 同 must 點分
  answer:
    en: 'Use **should + base verb** to give **advice**: it is a good idea. "Ought to" means the same.
      **Must** is stronger.'
    zh: '**should + 動詞原形**是「應該」，用來給**建議**；ought to 意思一樣。**must**（必須）的語氣更強。'
  examples:
    - You **should** drink more water.
    - You **shouldn't** stay up late.
  related: [must-have-to, modal-base-verb, modals]

- id: would
  question:
    en: Will or would?
    zh: will 和 would 有甚麼分別？
  phrasings:
    - would
    - past tense of will
    - would or could
    - will 同 would 點分
    - will 的過去式
  answer:
    en: '**Will** is for the real future. **Would** is its past form. We also use would for things
      we imagine, and to ask politely.'
    zh: '**will** 說真正的將來；**would** 是它的過去式，也用來說想像的事，或者有禮貌地提問。'
  examples:
    - I **will** come.
    - He said he **would** come.
    - '**Would** you help me, please?'
  related: [would-like, if-i-were, apostrophe-d]

- id: would-like
  question:
    en: What does 'would like' mean?
    zh: would like 是甚麼意思？
  phrasings:
    - would like
    - would you like
    - would like or want
    - would like or like
    - would like 點用
  answer:
    en: '**Would like** is a polite way to say **want**. Follow it with a noun or **to + verb**. "Like"
      on its own means you enjoy something.'
    zh: '**would like** 是 **want**（想要）的禮貌說法，後面加名詞或 **to + 動詞**。單獨的 like 是「喜歡」。'
  examples:
    - I **would like** some juice.
    - '**Would** you **like to** play?'
  related: [would, like-ing, infinitives]

- id: shall
  tenseIds: [futureSimple]
  question:
    en: When do I use 'shall'?
    zh: 甚麼時候用 shall？
  phrasings:
    - shall
    - shall or will
    - shall we
    - shall i
    - shall 同 will 點分
  answer:
    en: Use **Shall I…?** to offer and **Shall we…?** to suggest. For the future, most people say
      **will**.
    zh: '**Shall I…?** 用來主動幫忙，**Shall we…?** 用來提議。說將來的事，現在多數用 **will**。'
  examples:
    - '**Shall we** go to the park?'
  related: [future-simple, lets, should]

- id: would-rather
  question:
    en: How do I use 'would rather' and 'had better'?
    zh: would rather 和 had better 怎樣用？
  phrasings: [would rather, had better]
  answer:
    en: '**Would rather** tells what you prefer. **Had better** gives strong advice. Both take the
      **base verb**, with no "to".'
    zh: '**would rather** 是「寧願」，**had better** 是「最好」。兩個後面都用**動詞原形**，不加 to。'
  examples:
    - I **would rather stay** at home.
    - You **had better take** an umbrella.
  related: [should, would-like]
