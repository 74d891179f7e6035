explanation:
  en: "Use the Future Simple for something that happens **after now**. It can be a **promise** or a **guess**. Put **will** before the verb, and say Hop **will play** tomorrow!"
  zh: "簡單將來式用來說**以後才發生**的事，可以是**承諾**，也可以是**猜測**。只要在動詞前面加上 **will** 就行了：Hop 明天會玩，就是 Hop **will play** tomorrow！"
patterns:
  statement:
    parts: [subject, will, verb]
    example: "{Mia|s} {will|a} {play|v}."
  negative:
    parts: [subject, will, not, verb]
    example: "{Mia|s} {will not|a} {play|v}."
  question:
    parts: [will, subject, verb]
    example: "{Will|a} {Mia|s} {play|v}?"
signalWords:
  - {en: tomorrow, zh: 明天}
  - {en: next week, zh: 下星期}
  - {en: next year, zh: 明年}
  - {en: soon, zh: 不久}
  - {en: later, zh: 稍後}
commonMistake:
  wrong: She will goes to the zoo tomorrow.
  right: She will go to the zoo tomorrow.
  reason:
    en: "After “will”, the verb stays plain, even with he, she or it."
    zh: "即使主語是 he、she 或 it，will 後面也用原形。"
examples:
  - text: "{I|s} {will|a} {call|v} you tomorrow."
    verb: call
    zh: 我明天會打電話給你。
    illustration: telephone-receiver
  - text: "{Mia|s} {will|a} {be|v} eight next week."
    verb: be
    zh: Mia 下星期就八歲了。
    illustration: birthday-cake
  - text: "{We|s} {will|a} {fly|v} to Japan next summer."
    verb: fly
    zh: 我們明年夏天會乘飛機去日本。
    illustration: airplane
  - text: "{This little plant|s} {will|a} {grow|v} very tall."
    verb: grow
    zh: 這株小植物將會長得很高。
    illustration: seedling
  - text: "{Dad|s} {will|a} {make|v} pancakes later."
    verb: make
    zh: 爸爸稍後會做班戟。
    illustration: pancakes
  - text: "{The eggs|s} {will|a} {hatch|v} soon."
    verb: hatch
    zh: 這些蛋很快便會孵化。
    illustration: hatching-chick
  - text: "One day, {Tom|s} {will|a} {go|v} to the moon."
    verb: go
    zh: 終有一天，Tom 會到月球去。
    illustration: rocket
  - text: "{It|s} {will not|a} {rain|v} tomorrow."
    verb: rain
    zh: 明天不會下雨。
    illustration: sun
  - text: "{Will|a} {you|s} {come|v} to my party?"
    verb: come
    zh: 你會來參加我的派對嗎？
    illustration: party-popper
scenes:
  football:
    statement: {text: "{Hop|s} {will|a} {play|v} football.", zh: Hop 將會踢足球。}
    negative: {text: "{Hop|s} {will not|a} {play|v} football.", zh: Hop 將不會踢足球。}
    question: {text: "{Will|a} {Hop|s} {play|v} football?", zh: Hop 將會踢足球嗎？}
  eating:
    statement: {text: "{Hop|s} {will|a} {eat|v} carrots.", zh: Hop 將會吃紅蘿蔔。}
    negative: {text: "{Hop|s} {will not|a} {eat|v} carrots.", zh: Hop 將不會吃紅蘿蔔。}
    question: {text: "{Will|a} {Hop|s} {eat|v} carrots?", zh: Hop 將會吃紅蘿蔔嗎？}
  painting:
    statement: {text: "{Hop|s} {will|a} {paint|v} pictures.", zh: Hop 將會畫畫。}
    negative: {text: "{Hop|s} {will not|a} {paint|v} pictures.", zh: Hop 將不會畫畫。}
    question: {text: "{Will|a} {Hop|s} {paint|v} pictures?", zh: Hop 將會畫畫嗎？}
  riding:
    statement: {text: "{Hop|s} {will|a} {ride|v} a bike.", zh: Hop 將會騎單車。}
    negative: {text: "{Hop|s} {will not|a} {ride|v} a bike.", zh: Hop 將不會騎單車。}
    question: {text: "{Will|a} {Hop|s} {ride|v} a bike?", zh: Hop 將會騎單車嗎？}
