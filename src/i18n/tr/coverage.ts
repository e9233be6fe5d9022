import type { coverage as english } from '../en/coverage';

export const coverage: typeof english = {
  title: 'Desteklenen araçlar',
  intro:
    'Markalara göre, kilometresini sormayı bildiğimiz modüller. Model ve yıla göre değişir; bunları kendimiz bir araçta denemedik.',
  standard:
    'Hemen her araç arıza kodlarını ve şasi numarasını, 2019 ve sonrası pek çoğu motor kilometresini de verir. Standart OBD’ye yanıt vermeyen bazı elektrikli araçlar taranamaz.',
  expect: '{{make}}: kilometre okumayı beklediğimiz modüller',
  expectNone:
    '{{make}}: çoğu modeli için standart sorgular dışında bir kilometre sorgusu bilmiyoruz.',
  unknown: 'Bu markanın modüllerini tanımıyoruz; yalnızca standart sorgular gönderilecek.',
  onlySome: 'yalnızca bazı araçlarda',
  codesOnly: 'Yalnızca şasi no ve arıza kodları',
  none: 'Yalnızca standart sorgular.',
  dashboard: {
    read: 'Gösterge genellikle okunabilir.',
    maybe: 'Gösterge yanıt vermeyebilir. Karşılaştırılabilmesi için değerini yazın.',
    type: 'Göstergeyi okuyamıyoruz. Karşılaştırılabilmesi için değerini yazın.',
  },
  legendTitle: 'Dayanaklar ne anlama geliyor',
  legend: {
    logged: 'Gerçek bir aracın yanıtı görüldü.',
    reported: 'Gerçek araçlarla çalışan bir proje bunu okuyor.',
    family: 'Marka bu sorguyu başka modüllerinde kullanıyor.',
    inferred: 'Bir tahmin. Ancak başka bir modül doğrularsa sayılır.',
  },
  search: 'Marka ara',
  noMatch: 'Bu marka listede yok. Yalnızca standart sorgular gönderilir.',
};
