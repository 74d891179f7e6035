- id: 1
  type: choice
  sentence: "Ask Grandpa about that bird. He [knows] the name of every bird here."
  subject: He
  person: he
  verb: know
  distractors:
    - is knowing
    - know
    - are knowing
  reason:
    en: "Knowing is not an action we can watch. With “he”, say “knows”."
    zh: "know 表示狀態，不用進行式；he 配 knows。"

- id: 2
  type: blank
  sentence: "Please give the blue umbrella to Amy. It [belongs] to her mother."
  subject: It
  person: he
  verb: belong
  contrast: presentContinuous
  reason:
    en: "“Belong” tells whose it is. It is not an action, so say “belongs”."
    zh: "belong 表示「屬於」，不是動作，用 belongs。"

- id: 3
  type: choice
  sentence: "Shh, don't wake her! The baby [is sleeping] on my shoulder right now."
  subject: The baby
  person: he
  verb: sleep
  tense: presentContinuous
  distractors:
    - sleeps
    - sleep
    - are sleeping
  reason:
    en: "“Right now” shows it is happening as we speak: “is sleeping”."
    zh: "right now 表示正在發生，用 is sleeping。"

- id: 4
  type: choice
  sentence: "Here is a fact from my science book. The Earth [goes] around the sun."
  subject: The Earth
  person: he
  verb: go
  distractors:
    - go
    - going
    - is go
  reason:
    en: "This is always true, and the Earth is an “it”: “goes”."
    zh: "這是不變的事實；地球即是 it，用 goes。"

- id: 5
  type: blank
  sentence: "This word is new to me. What [does it mean] in Chinese?"
  subject: it
  person: he
  verb: mean
  form: question
  contrast: presentContinuous
  reason:
    en: "A word's meaning is not an action, so ask “does it mean”."
    zh: "字的意思不是動作，所以用 does it mean。"

- id: 6
  type: blank
  sentence: "Mum can't come to the phone. She [is having] a shower at the moment."
  subject: She
  person: he
  verb: have
  tense: presentContinuous
  contrast: presentSimple
  reason:
    en: "“At the moment” shows it is happening now: “is having”."
    zh: "at the moment 表示正在發生，用 is having。"

- id: 7
  type: choice
  sentence: "My two brothers are very different, but they both [hate] getting up early."
  subject: they
  person: they
  verb: hate
  distractors:
    - hates
    - hating
    - is hating
  reason:
    en: "This is how they always feel. With “they”, say “hate”."
    zh: "這是他們一向的感受；they 配 hate。"

- id: 8
  type: blank
  sentence: "Like most owls, this owl [hunts] at night. Now it is fast asleep."
  subject: this owl
  person: he
  verb: hunt
  contrast: presentContinuous
  reason:
    en: "“Like most owls” tells us what it usually does: “hunts”."
    zh: "這是牠一向的習性，所以用 hunts。"

- id: 9
  type: choice
  sentence: "Cows [don't eat] meat. That is true of cows all over the world."
  subject: Cows
  person: they
  verb: eat
  form: negative
  distractors:
    - aren't eat
    - doesn't eat
    - not eating
  reason:
    en: "This is always true, and cows are “they”: “don't eat”."
    zh: "這是事實；cows 即是 they，用 don't eat。"

- id: 10
  type: choice
  sentence: "Oh no, look at the stove! The soup [is boiling] over right now!"
  subject: The soup
  person: he
  verb: boil
  tense: presentContinuous
  distractors:
    - boils
    - boil
    - is boil
  reason:
    en: "“Look” and “right now” show it is happening now: “is boiling”."
    zh: "right now 表示正在發生，用 is boiling。"

- id: 11
  type: blank
  sentence: "I am looking for the music room. [Do you know] where it is?"
  subject: you
  person: you
  verb: know
  form: question
  contrast: presentContinuous
  reason:
    en: "Knowing is not an action, so ask “Do you know”."
    zh: "know 表示狀態，所以用 Do you know。"

- id: 12
  type: choice
  sentence: "Mia is at home today, but she usually [spends] Saturdays at the pool."
  subject: she
  person: he
  verb: spend
  distractors:
    - spend
    - is spend
    - spending
  reason:
    en: "“Usually” shows a habit. With “she”, say “spends”."
    zh: "usually 表示習慣；she 配 spends。"

- id: 13
  type: blank
  sentence: "Ben usually takes the bus, but look! He [is running] to school right now."
  subject: He
  person: he
  verb: run
  tense: presentContinuous
  contrast: presentSimple
  reason:
    en: "“Look” and “right now” show it is happening now: “is running”."
    zh: "right now 表示正在發生，用 is running。"

- id: 14
  type: choice
  sentence: "Your puppy is so clean! How often [does he have] a bath?"
  subject: he
  person: he
  verb: have
  form: question
  distractors:
    - do he have
    - does he has
    - is he have
  reason:
    en: "“How often” asks about a habit. Use “does” with “he”, then “have”."
    zh: "How often 問習慣；he 配 does，have 不變。"

- id: 15
  type: blank
  sentence: "Tom often tells us that his hamster can talk, but nobody ever [believes] him."
  subject: nobody
  person: he
  verb: believe
  contrast: presentContinuous
  reason:
    en: "Believing is not an action we can watch, so say “believes”."
    zh: "believe 表示想法，不是動作，用 believes。"

- id: 16
  type: choice
  sentence: "The girl with the two little dogs [lives] on the tenth floor."
  subject: The girl with the two little dogs
  person: he
  verb: live
  distractors:
    - live
    - are living
    - living
  reason:
    en: "It is about one girl, not the dogs, so say “lives”."
    zh: "主語是一個女孩，不是兩隻狗，所以用 lives。"

- id: 17
  type: choice
  sentence: "Where is Dad? Oh, there he is. He [is hiding] behind the sofa right now!"
  subject: He
  person: he
  verb: hide
  tense: presentContinuous
  distractors:
    - hides
    - hide
    - hiding
  reason:
    en: "“Right now” shows it is happening as we speak: “is hiding”."
    zh: "right now 表示正在發生，用 is hiding。"

- id: 18
  type: blank
  sentence: "Don't give Mia that cake. It [contains] nuts, and nuts make her ill."
  subject: It
  person: he
  verb: contain
  contrast: presentContinuous
  reason:
    en: "“Contain” tells what is inside. It is not an action: “contains”."
    zh: "contain 表示「含有」，不是動作，用 contains。"

- id: 19
  type: choice
  sentence: "Every year, my grandparents [give] me a red packet at Chinese New Year."
  subject: my grandparents
  person: they
  verb: give
  distractors:
    - gives
    - is giving
    - are give
  reason:
    en: "“Every year” shows a habit. Grandparents are “they”: “give”."
    zh: "Every year 表示習慣；主語是複數，用 give。"

- id: 20
  type: blank
  sentence: "Remember this for your science test. Pure water [freezes] at zero degrees."
  subject: Pure water
  person: he
  verb: freeze
  contrast: presentContinuous
  reason:
    en: "This is a science fact, and water is an “it”: “freezes”."
    zh: "這是科學事實；水即是 it，用 freezes。"

- id: 21
  type: choice
  sentence: "Why [are you wearing] my slippers right now? Take them off, please!"
  subject: you
  person: you
  verb: wear
  form: question
  tense: presentContinuous
  distractors:
    - do you wear
    - is you wearing
    - does you wear
  reason:
    en: "“Right now” shows it is happening as we speak: “are you wearing”."
    zh: "right now 表示正在發生，要用現在進行式。"

- id: 22
  type: blank
  sentence: "The bike isn't ours. My uncle [owns] it, and he lets us ride it."
  subject: My uncle
  person: he
  verb: own
  contrast: presentContinuous
  reason:
    en: "“Own” tells whose it is. It is not an action, so say “owns”."
    zh: "own 表示「擁有」，不是動作，用 owns。"

- id: 23
  type: choice
  sentence: "Amy is happy to share her fish balls because she [doesn't want] them all."
  subject: she
  person: he
  verb: want
  form: negative
  distractors:
    - don't want
    - doesn't wants
    - isn't want
  reason:
    en: "With “she”, use “doesn't”. Then “want” needs no s."
    zh: "she 配 doesn't，後面的 want 不加 s。"

- id: 24
  type: blank
  sentence: "Listen! The neighbours [are singing] at the moment, and their dog is joining in."
  subject: The neighbours
  person: they
  verb: sing
  tense: presentContinuous
  contrast: presentSimple
  reason:
    en: "“Listen” and “at the moment” show it is happening now."
    zh: "at the moment 表示正在發生，用現在進行式。"

- id: 25
  type: blank
  sentence: "Here is a fun fact about the sea. An octopus [has] eight arms."
  subject: An octopus
  person: he
  verb: have
  contrast: presentContinuous
  reason:
    en: "This is always true of an octopus, so say “has”."
    zh: "八爪魚一向有八條腕足，所以用 has。"

- id: 26
  type: blank
  sentence: "Our new classmate is from Japan. She always [seems] friendly and kind."
  subject: She
  person: he
  verb: seem
  contrast: presentContinuous
  reason:
    en: "“Seem” is not an action. With “she”, say “seems”."
    zh: "seem 表示「看來」，不是動作，用 seems。"

- id: 27
  type: choice
  sentence: "[Do penguins lay] eggs like other birds? Let's ask Miss Lee after class."
  subject: penguins
  person: they
  verb: lay
  form: question
  distractors:
    - Does penguins lay
    - Are penguins lay
    - Do penguins lays
  reason:
    en: "We are asking about a fact. Penguins are “they”, so use “Do”."
    zh: "這是問事實；penguins 是複數，用 Do 發問。"

- id: 28
  type: choice
  sentence: "I can't play with you yet. I [am doing] my homework at the moment."
  subject: I
  person: I
  verb: do
  tense: presentContinuous
  distractors:
    - do
    - does
    - is doing
  reason:
    en: "“At the moment” shows it is happening now: “am doing”."
    zh: "at the moment 表示正在發生，用 am doing。"

- id: 29
  type: blank
  sentence: "Dad is speaking French to the waiter, but I [don't know] any French words."
  subject: I
  person: I
  verb: know
  form: negative
  contrast: presentContinuous
  reason:
    en: "Knowing is not an action, so say “don't know”."
    zh: "know 表示狀態，所以用 don't know。"

- id: 30
  type: choice
  sentence: "Before breakfast, Grandma always [does] her exercises in the park with her friends."
  subject: Grandma
  person: he
  verb: do
  distractors:
    - do
    - doing
    - is do
  reason:
    en: "“Always” shows a habit. Grandma is a “she”, so say “does”."
    zh: "always 表示習慣；Grandma 配 does。"
