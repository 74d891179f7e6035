explanation:
  en: "Use the Past Simple for something that happened **before now** and is **finished**. Most verbs add **-ed**. Yesterday, Hop **played**. Some verbs are special. Hop **ate** a carrot. The verb **be** becomes **was** or **were**."
  zh: "簡單過去式用來說**以前發生**、**已經結束**的事。大部分動詞要加 **-ed**，例如 play 變成 **played**。有些動詞很特別，例如 eat 變成 **ate**，**be** 變成 **was** 或 **were**。"
patterns:
  statement:
    parts: [subject, past form]
    example: "{Mia|s} {played|v}."
  negative:
    parts: [subject, did, not, verb]
    example: "{Mia|s} {did not|a} {play|v}."
  question:
    parts: [did, subject, verb]
    example: "{Did|a} {Mia|s} {play|v}?"
bePatterns:
  statement:
    parts: [subject, be (was/were)]
    example: "{Mia|s} {was|v} happy."
  negative:
    parts: [subject, be (was/were), not]
    example: "{Mia|s} {was|v} {not|a} happy."
  question:
    parts: [be (was/were), subject]
    example: "{Was|v} {Mia|s} happy?"
signalWords:
  - {en: yesterday, zh: 昨天}
  - {en: last night, zh: 昨晚}
  - {en: last week, zh: 上星期}
  - {en: last year, zh: 去年}
  - {en: two days ago, zh: 兩天前}
commonMistake:
  wrong: Yesterday I go to the park.
  right: Yesterday I went to the park.
  reason:
    en: "“Yesterday” is not enough. The verb must change too: “go” becomes “went”."
    zh: "只說 yesterday 還不夠，go 也要變成 went。"
examples:
  - text: "{I|s} {played|v} badminton yesterday."
    verb: play
    zh: 我昨天打了羽毛球。
    illustration: badminton
  - text: "{We|s} {watched|v} the fireworks last night."
    verb: watch
    zh: 我們昨晚看了煙花。
    illustration: fireworks
  - text: "{Mum|s} {baked|v} some biscuits on Sunday."
    verb: bake
    zh: 媽媽在星期日焗了一些餅乾。
    illustration: cookie
  - text: "{Ben|s} {ate|v} a whole mooncake."
    verb: eat
    zh: Ben 吃了一整個月餅。
    illustration: moon-cake
  - text: "{They|s} {went|v} to the beach last week."
    verb: go
    zh: 他們上星期去了沙灘。
    illustration: beach-with-umbrella
  - text: "{Amy|s} {saw|v} a rainbow two days ago."
    verb: see
    zh: Amy 兩天前看見了一道彩虹。
    illustration: rainbow
  - text: "{Grandma|s} {gave|v} me a red packet."
    verb: give
    zh: 奶奶給了我一封利是。
    illustration: red-envelope
  - text: "{Tom|s} {did not|a} {bring|v} his umbrella yesterday."
    verb: bring
    zh: Tom 昨天沒有帶雨傘。
    illustration: umbrella
  - text: "{Did|a} {you|s} {feed|v} the fish last night?"
    verb: feed
    zh: 你昨晚餵魚了嗎？
    illustration: tropical-fish
  - text: "{It|s} {was|v} {not|a} sunny yesterday."
    verb: be
    zh: 昨天不是晴天。
    illustration: cloud-with-rain
scenes:
  football:
    statement: {text: "{Hop|s} {played|v} football.", zh: Hop 那時踢了足球。}
    negative: {text: "{Hop|s} {did not|a} {play|v} football.", zh: Hop 那時沒有踢足球。}
    question: {text: "{Did|a} {Hop|s} {play|v} football?", zh: Hop 那時踢了足球嗎？}
  eating:
    statement: {text: "{Hop|s} {ate|v} carrots.", zh: Hop 那時吃了紅蘿蔔。}
    negative: {text: "{Hop|s} {did not|a} {eat|v} carrots.", zh: Hop 那時沒有吃紅蘿蔔。}
    question: {text: "{Did|a} {Hop|s} {eat|v} carrots?", zh: Hop 那時吃了紅蘿蔔嗎？}
  painting:
    statement: {text: "{Hop|s} {painted|v} pictures.", zh: Hop 那時畫了畫。}
    negative: {text: "{Hop|s} {did not|a} {paint|v} pictures.", zh: Hop 那時沒有畫畫。}
    question: {text: "{Did|a} {Hop|s} {paint|v} pictures?", zh: Hop 那時畫了畫嗎？}
  riding:
    statement: {text: "{Hop|s} {rode|v} a bike.", zh: Hop 那時騎了單車。}
    negative: {text: "{Hop|s} {did not|a} {ride|v} a bike.", zh: Hop 那時沒有騎單車。}
    question: {text: "{Did|a} {Hop|s} {ride|v} a bike?", zh: Hop 那時騎了單車嗎？}
