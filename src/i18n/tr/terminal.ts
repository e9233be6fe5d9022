import type { terminal as english } from '../en/terminal';

export const terminal: typeof english = {
  reconnecting: 'Bağlantı koptu. En fazla 20 sn boyunca yeniden bağlanılacak…',
  restored: 'Yeniden bağlanıldı.',
  wrote: 'Yazıldı: {{file}}',
  unrecorded: 'Kayıtta şu sorguların yanıtı yok; NO DATA sayıldı: {{requests}}',
  addDashboard: '--dashboard KM ile ekleyin.',
  addUnit: 'Birimi --dashboard-unit km veya --dashboard-unit mi ile belirtin.',
  confirmTyped: 'Yazdığınız değer doğru mu? (e/H) ',
  cancelled: 'Tarama iptal edildi.',
  cannotRead: '{{file}} okunamadı: {{cause}}',
  cannotWrite: '{{file}} yazılamadı: {{cause}}',
  tooLarge: '{{file}} 5 MB sınırından büyük.',
  notALog: '{{file}} bir tarama kaydı da, sorgu ve yanıtlardan oluşan bir JSON betiği de değil.',
  notAHistory: '{{file}} bu komutun geçmiş dosyası değil; dosyaya dokunulmadı.',
  sameFile: '{{file}} iki kez verilmiş. Her seçeneğe ayrı bir dosya verin.',
  oneSource: '--tcp, --demo ve --replay seçeneklerinden yalnızca birini verin.',
  badAddress: 'Adaptörü HOST:PORT biçiminde verin; örneğin 192.168.0.10:35000.',
  unknownDemo: '{{name}} adında bir demo araç yok. Seçenekler: {{names}}',
};
