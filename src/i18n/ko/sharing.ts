export default {
  sharing: {
    title: "혈통 공유",
    offline: "오프라인 상태예요. 링크를 바꾸거나 인쇄하려면 연결이 필요해요.",
    offer: {
      title: "입양자에게 혈통을 건네세요",
      message:
        "계정 없이 볼 수 있는 웹 페이지와, 그 QR 코드가 담긴 혈통서와 사육장 라벨을 만들어요.",
      shownTitle: "링크가 있으면 누구나 볼 수 있어요",
      shown: "사진, 형질, 부화일, 성장 기록, 혈통, 내 이름과 아이디.",
      hiddenTitle: "절대 보이지 않아요",
      hidden: "메모, 위치, 비공개 조상, 다른 사육자가 공유하지 않은 게코.",
      privateNotice:
        "{{name}}: 지금은 비공개예요. 공유하면 다른 사육자도 Crestkin에서 이 게코를 볼 수 있어요.",
      turnOn: "공유 링크 켜기",
      makePublicAndTurnOn: "공개하고 공유하기",
    },
    link: {
      title: "링크가 켜져 있어요",
      hint: "검색 엔진에는 나오지 않아요. 게코를 양도하거나 비공개로 바꾸면 링크가 꺼져요.",
      share: "링크 공유",
      copy: "복사",
      open: "보기",
    },
    documents: {
      title: "QR 코드 인쇄물",
      certificate: { title: "혈통서", hint: "조상 3세대가 담긴 한 장짜리 문서예요." },
      label: { title: "사육장 라벨", hint: "89 × 51mm 크기예요." },
      print: "인쇄",
      share: "PDF",
      printLabel: "{{title}} 인쇄",
      shareLabel: "{{title}} PDF 공유",
    },
    turnOff: {
      action: "링크 끄기",
      title: "이 링크를 끌까요?",
      message:
        "페이지와 인쇄한 모든 QR 코드가 영구히 작동하지 않아요. 다시 공유하면 새 링크가 만들어져요.",
      confirm: "끄기",
    },
  },
  errors: {
    share_link_needs_public_gecko: "검토 중이 아닌 공개 게코만 공유할 수 있어요.",
    share_link_required: "링크가 꺼져 있거나 검토 중이라 인쇄할 수 없어요.",
  },
} as const;
