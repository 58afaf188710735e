import type {subscription as english} from '../en/subscription';
import type {Translation} from '../types';

export const subscription: Translation<typeof english> = {
  title: 'Suscripción',
  none: {
    title: 'Pruebe Ronda gratis',
    message:
      'Para registrar visitas necesita una suscripción. Empiece con una prueba gratis.',
  },
  trial: {
    title_one: 'Prueba gratis: queda 1 día',
    title_other: 'Prueba gratis: quedan {{count}} días',
    message:
      'Elija un plan antes del {{date}} para seguir registrando visitas.',
  },
  active: {
    monthly: 'Plan mensual',
    yearly: 'Plan anual',
    message: 'Activo hasta el {{date}}.',
  },
  offlineGrace: {
    title: 'Conéctese para revisar su suscripción',
    message:
      'Puede que haya terminado. Sin señal, puede empezar visitas hasta el {{date}}.',
  },
  expired: {
    title: 'Su suscripción terminó',
    trialTitle: 'Su prueba gratis terminó',
    message:
      'Elija un plan para empezar visitas nuevas. Sus visitas anteriores y lo que falta enviar están a salvo.',
  },
  benefits: {
    visits: 'Visitas sin límite, con fotos y reportes en PDF',
    offline: 'Funciona sin señal',
    companies: 'Cubre todas las empresas donde trabaja',
  },
  startTrial: 'Empezar prueba gratis',
  trialTerms: '{{dayCount}} días gratis. No necesita tarjeta.',
  plans: {
    title: 'Planes',
    extend: 'Agregar más tiempo',
    monthly: {
      name: 'Mensual',
      price: '{{price}} al mes',
      order: 'Pedir plan mensual',
    },
    yearly: {
      name: 'Anual',
      price: '{{price}} al año',
      order: 'Pedir plan anual',
    },
    savings: 'Ahorre {{amount}}',
    terms:
      'Le escribimos por correo sobre el pago. Una vez pagado, el plan se suma al tiempo que le quede y no se renueva solo. Los roles de oficina siempre son gratis.',
  },
  order: {
    title: 'Pedido pendiente de pago',
    placed: 'Pedido, falta el pago',
    monthly:
      'Le escribiremos a {{email}} sobre su plan mensual. Empieza cuando se confirme su pago.',
    yearly:
      'Le escribiremos a {{email}} sobre su plan anual. Empieza cuando se confirme su pago.',
  },
  restore: 'Restaurar compras',
  refused:
    'No se pudo completar y no se le cobró nada. Intente de nuevo más tarde.',
  needsSignal:
    'Necesita señal para ver los precios, empezar la prueba o pedir un plan.',
  toasts: {
    trialStarted: 'Su prueba gratis empezó',
    orderPending: 'Recibimos su pedido',
    active: 'Su suscripción está activa',
    notFound: 'Esta cuenta no tiene una suscripción activa',
  },
};
