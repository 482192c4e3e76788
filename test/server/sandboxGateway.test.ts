import { answerCharge } from '../../dev/payments/sandboxGateway';
import { describeGateway } from '../support/gatewayContract';
import { CARD } from '../support/market';
import { sandboxBooks, total } from '../support/sandboxBooks';
import { useTestServer } from '../support/server';

const { server } = useTestServer();

describeGateway('The sandbox', {
  gateway: server.gateway,
  account: CARD,
  pay: ticket => answerCharge(server, ticket, 'succeed'),
  decline: ticket => answerCharge(server, ticket, 'decline'),
  async balance() {
    const { taken, refunds, payouts } = await sandboxBooks(server);
    return total(taken) - total(refunds) - total(payouts);
  },
});
